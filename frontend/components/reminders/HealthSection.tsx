import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '../../domain/records/reminder';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';
import { TextRow } from './TextRow';

interface Props {
  health: Reminder['health'];
}

export function HealthSection({ health: { doseLabel, instructions } = {} }: Props): ReactElement {
  const { t } = useTranslation();
  const note = <Note message={t('detail.health.noAdvice')} />;
  if (!doseLabel && !instructions) return note;

  return (
    <Section title={t('detail.health.title')}>
      <RowGroup>
        {doseLabel && <ValueRow icon="pill" label={t('detail.health.dose')} value={doseLabel} />}
        {instructions && <TextRow icon="text-box" label={t('detail.health.instructions')} text={instructions} />}
      </RowGroup>
      {note}
    </Section>
  );
}
