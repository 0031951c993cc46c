import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import type { CategoryColor } from '../../domain/records/category';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import type { ProcedureTemplate } from './TemplateSheet';

const TEMPLATES = [
  { id: 'moving', icon: 'truck', color: 'indigo' },
  { id: 'passport', icon: 'passport', color: 'teal' },
  { id: 'cancellation', icon: 'file-cancel', color: 'rust' },
] as const satisfies { id: string; icon: IconName; color: CategoryColor }[];

interface Props {
  onSelect: (template: ProcedureTemplate) => void;
}

function listStepTexts(templateId: (typeof TEMPLATES)[number]['id'], t: TFunction): string[] {
  return Object.values(t(`procedures.templates.${templateId}.steps`, { returnObjects: true }));
}

/** The starter procedures, in the interface's language. */
export function TemplateSection({ onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('procedures.templates.title')}>
      <RowGroup>
        {TEMPLATES.map(({ id, icon, color }) => {
          const title = t(`procedures.templates.${id}.title`);
          const stepTexts = listStepTexts(id, t);
          return (
            <ListRow
              key={id}
              chevron
              icon={icon}
              iconColor={color}
              title={title}
              detail={t('procedures.stepCount', { count: stepTexts.length })}
              onPress={() => onSelect({ title, stepTexts })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
