import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntrySheet } from '../../components/checklist/TextEntrySheet';
import { OverviewLayout } from '../../components/lists/OverviewLayout';
import { ProcedureRow } from '../../components/lists/ProcedureRow';
import { TemplateSection } from '../../components/lists/TemplateSection';
import { TemplateSheet, type ProcedureTemplate } from '../../components/lists/TemplateSheet';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { getProgress } from '../../domain/checklist/checklistRules';
import { useAppState, useStore } from '../../hooks/useStore';
import { saveList } from '../../store/listActions';
import type { RootScreenProps } from '../navigation/routes';

export function ProceduresScreen({ navigation }: RootScreenProps<'Procedures'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const procedures = useAppState(({ data }) => data.procedures);
  const [isNaming, setIsNaming] = useState(false);
  const [template, setTemplate] = useState<ProcedureTemplate | null>(null);

  function createProcedure(title: string, stepTexts: readonly string[] = []): boolean {
    const { device } = store.services;
    const procedureId = device.createUuid();
    const items = stepTexts.map((text) => ({ id: device.createUuid(), text, done: false }));
    if (!saveList(store, 'procedures', { id: procedureId, title, items })) return false;
    navigation.navigate('Procedure', { procedureId });
    return true;
  }

  return (
    <>
      <OverviewLayout
        title={t('procedures.title')}
        sections={[
          {
            title: t('procedures.inProgress'),
            lists: procedures.filter(({ items }) => !getProgress(items).isComplete),
          },
          {
            title: t('procedures.finishedList'),
            lists: procedures.filter(({ items }) => getProgress(items).isComplete),
          },
        ]}
        RowComponent={ProcedureRow}
        addLabel={t('procedures.add')}
        onAdd={() => setIsNaming(true)}
        emptyState={{
          compact: true,
          icon: 'format-list-numbered',
          ringIcons: ['file-document', 'email', 'bell', 'stamper'],
          title: t('procedures.empty.title'),
          message: t('procedures.empty.message'),
        }}
        footer={<TemplateSection onSelect={setTemplate} />}
      />
      <TextEntrySheet
        visible={isNaming}
        title={t('procedures.add')}
        label={t('checklist.name')}
        placeholder={t('procedures.namePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        submitLabel={t('checklist.create')}
        onSubmit={createProcedure}
        onClose={() => setIsNaming(false)}
      />
      <TemplateSheet template={template} onStart={createProcedure} onClose={() => setTemplate(null)} />
    </>
  );
}
