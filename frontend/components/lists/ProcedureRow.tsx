import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNextIndex, getProgress } from '../../domain/checklist/checklistRules';
import type { Procedure } from '../../domain/records/lists';
import { OverviewRow } from './OverviewRow';

export const ProcedureRow = memo(function ProcedureRow({ list: procedure }: { list: Procedure }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = procedure;
  const { isComplete } = getProgress(items);
  const nextStep = items[findNextIndex(items)];
  const detail = nextStep ? t('procedures.nextStep', { step: nextStep.text }) : t('procedures.noSteps.title');
  return (
    <OverviewRow
      collection="procedures"
      list={procedure}
      icon={isComplete ? 'check-all' : 'format-list-numbered'}
      iconTone={isComplete ? 'success' : 'primary'}
      detail={isComplete ? t('procedures.stepCount', { count: items.length }) : detail}
      showsProgress={!isComplete}
      onPress={() => navigation.navigate('Procedure', { procedureId: procedure.id })}
    />
  );
});
