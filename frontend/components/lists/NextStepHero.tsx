import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getProgress } from '../../domain/checklist/checklistRules';
import type { ChecklistItem } from '../../domain/records/checklist';
import type { Procedure } from '../../domain/records/lists';
import { useDoublePressGuard } from '../../hooks/useDoublePressGuard';
import { useChecklistActions } from '../checklist/useChecklistActions';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { HeroProgress } from './HeroProgress';
import { useListUpdater } from './useListUpdater';
import { useStepReminder } from './useStepReminder';

/** In a narrower window, two French or Spanish buttons would stack. The step's row still has its reminder button. */
const MIN_TWO_BUTTON_WIDTH = 360;

interface Props {
  procedure: Procedure;
  step: ChecklistItem;
}

export function NextStepHero({ procedure, step }: Props): ReactElement {
  const { t } = useTranslation();
  const { toggleItem } = useChecklistActions(useListUpdater('procedures', procedure.id));
  const { badge, openReminder, offerCompletion } = useStepReminder(step);
  const showsReminderButton = useWindowDimensions().width >= MIN_TWO_BUTTON_WIDTH;
  // The button applies to the next step immediately, so a double tap would check two steps.
  const runOnce = useDoublePressGuard();

  function completeStep(): void {
    if (toggleItem(step.id)) offerCompletion();
  }

  return (
    <HeroCard
      overline={t('procedures.hero.next', { number: procedure.items.indexOf(step) + 1 })}
      title={step.text}
      detail={badge?.label}
      actions={
        <>
          <HeroButton icon="check" label={t('procedures.hero.done')} onPress={() => runOnce(completeStep)} />
          {showsReminderButton && openReminder && (
            <HeroButton
              variant="secondary"
              icon={badge ? 'bell' : 'bell-plus-outline'}
              label={t(badge ? 'procedures.reminder.open' : 'procedures.reminder.add')}
              onPress={openReminder}
            />
          )}
        </>
      }
    >
      <HeroProgress progress={getProgress(procedure.items)} />
    </HeroCard>
  );
}
