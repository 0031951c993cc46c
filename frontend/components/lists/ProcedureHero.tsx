import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNextIndex, getProgress } from '../../domain/checklist/checklistRules';
import type { Procedure } from '../../domain/records/lists';
import { useChecklistActions } from '../checklist/useChecklistActions';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { HeroProgress } from './HeroProgress';
import { NextStepHero } from './NextStepHero';
import { useListUpdater } from './useListUpdater';

interface Props {
  /** Has at least one step. */
  procedure: Procedure;
}

export function ProcedureHero({ procedure }: Props): ReactElement {
  const { t } = useTranslation();
  const { uncheckItems } = useChecklistActions(useListUpdater('procedures', procedure.id));
  const { items } = procedure;
  const nextStep = items[findNextIndex(items)];
  if (nextStep) return <NextStepHero procedure={procedure} step={nextStep} />;
  return (
    <HeroCard
      overline={t('procedures.finished')}
      title={t('procedures.hero.complete')}
      actions={
        <HeroButton
          variant="secondary"
          icon="restore"
          label={t('procedures.hero.restart')}
          onPress={() => uncheckItems(items)}
        />
      }
    >
      <HeroProgress progress={getProgress(items)} />
    </HeroCard>
  );
}
