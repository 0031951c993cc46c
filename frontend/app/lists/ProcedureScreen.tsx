import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListLayout } from '../../components/lists/ListLayout';
import { MissingList } from '../../components/lists/MissingList';
import { ProcedureHero } from '../../components/lists/ProcedureHero';
import { StepCheckbox } from '../../components/lists/StepCheckbox';
import { useList } from '../../components/lists/useList';
import { useRenameSheet } from '../../components/lists/useRenameSheet';
import { ProcedureIdContext } from '../../components/lists/useStepReminder';
import { useStore } from '../../hooks/useStore';
import { saveList } from '../../store/listActions';
import type { RootScreenProps } from '../navigation/routes';

export function ProcedureScreen({ route }: RootScreenProps<'Procedure'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const procedure = useList('procedures', route.params.procedureId);
  const { renameAction, renameSheet } = useRenameSheet(
    procedure?.title,
    (title) => procedure !== undefined && saveList(store, 'procedures', { ...procedure, title }),
  );
  if (!procedure) return <MissingList />;

  return (
    <ProcedureIdContext value={procedure.id}>
      <ListLayout
        isNumbered
        collection="procedures"
        list={procedure}
        hero={procedure.items.length > 0 ? <ProcedureHero procedure={procedure} /> : null}
        CheckboxComponent={StepCheckbox}
        sectionTitle={t('procedures.steps')}
        addLabel={t('procedures.addStep')}
        emptyState={{
          icon: 'format-list-numbered',
          ringIcons: ['file-document', 'bell', 'email', 'stamper'],
          title: t('procedures.noSteps.title'),
          message: t('procedures.noSteps.message'),
        }}
        editActions={[renameAction]}
      />
      {renameSheet}
    </ProcedureIdContext>
  );
}
