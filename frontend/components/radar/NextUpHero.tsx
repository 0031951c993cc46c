import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { useOccurrenceFacts } from '../../hooks/useOccurrenceFacts';
import { useAppState } from '../../hooks/useStore';
import { describeTimeUntil, joinDetails } from '../../i18n/describeOccurrence';
import { HeroCard } from '../HeroCard';
import { OccurrenceHeroButtons } from '../occurrences/OccurrenceHeroButtons';

/** Longer instructions are left to Reminder detail, since a cut one could mislead. */
const MAX_HERO_INSTRUCTIONS_LENGTH = 60;

interface Props {
  occurrence: Occurrence;
}

export function NextUpHero({ occurrence }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useOccurrenceActions();
  const now = useAppState((state) => state.now);
  const instructions = useAppState(({ data }) => data.reminders[occurrence.reminderId]?.health?.instructions ?? '');
  const { isSnoozable, deadlineText, snoozeText, priceText } = useOccurrenceFacts(occurrence);
  const { status, title, doseLabel, localDate, localTime } = occurrence;

  const statusText = t(status === 'upcoming' ? 'radar.hero.upNext' : `occurrences.status.${status}`);
  const whenText =
    localDate === format.today ? describeTimeUntil(occurrence, now, t, format) : format.formatRelativeDay(localDate);
  const shortInstructions = instructions.length <= MAX_HERO_INSTRUCTIONS_LENGTH && instructions;

  return (
    <HeroCard
      testID="radar-hero"
      overline={joinDetails(statusText, snoozeText ?? whenText)}
      figure={format.formatTime(localTime)}
      title={title}
      detail={joinDetails(doseLabel, shortInstructions, deadlineText, priceText)}
      onPress={() => actions.openDetail(occurrence)}
      actions={
        <OccurrenceHeroButtons
          title={title}
          isSnoozable={isSnoozable}
          onFinish={(state) => actions.finish(occurrence, state)}
          onSnooze={() => actions.snooze(occurrence)}
        />
      }
    />
  );
}
