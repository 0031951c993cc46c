import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { isFinished, type Occurrence } from '../../domain/occurrences/Occurrence';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { useOccurrenceFacts } from '../../hooks/useOccurrenceFacts';
import { useReminderIcon } from '../../hooks/useReminderIcon';
import { describeDateTime, joinDetails } from '../../i18n/describeOccurrence';
import { CheckCircle } from '../CheckCircle';
import { ListRow } from '../ListRow';
import { joinLabels } from '../RowLabel';
import { SwipeableRow } from '../SwipeableRow';
import type { SwipeAction } from '../swipeActions';
import { getStatusBadge } from './statusBadges';

interface Props {
  occurrence: Occurrence;
  showsDate?: boolean;
}

function OccurrenceRowContent({ occurrence, showsDate }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useOccurrenceActions();
  const { icon, color } = useReminderIcon(occurrence.reminderId);
  const { isSnoozable, deadlineText, snoozeText, priceText } = useOccurrenceFacts(occurrence);
  const { id, title, status, localDate, localTime, doseLabel } = occurrence;
  const isResolved = isFinished(occurrence) && status !== 'missed';
  const dueText = showsDate ? describeDateTime(localDate, localTime, format) : format.formatTime(localTime);
  // To fit one line, a row of another day shows an amount instead of the time, and omits an upcoming dose.
  const isOtherDay = showsDate && localDate !== format.today;
  const detail = joinDetails(
    isOtherDay && priceText ? format.formatRelativeDay(localDate) : dueText,
    snoozeText,
    !(isOtherDay && status === 'upcoming') && doseLabel,
    deadlineText,
    priceText,
  );

  const snoozeAction: SwipeAction = {
    name: 'snooze',
    label: t('occurrences.actions.snooze'),
    icon: 'alarm-snooze',
    tone: 'primary',
    onPress: () => actions.snooze(occurrence),
  };
  const skipAction: SwipeAction = {
    name: 'skip',
    label: t('occurrences.actions.skip'),
    icon: 'redo',
    onPress: () => actions.finish(occurrence, 'skipped'),
  };
  const reopenAction: SwipeAction = {
    name: 'reopen',
    label: t('occurrences.actions.reopen'),
    icon: 'restore',
    onPress: () => actions.reopen(occurrence),
  };
  const pendingActions = isSnoozable ? [snoozeAction, skipAction] : [skipAction];

  return (
    <SwipeableRow itemKey={id} actions={isResolved ? [reopenAction] : pendingActions}>
      <ListRow
        testID="occurrence-row"
        title={title}
        detail={detail}
        icon={icon}
        iconColor={color}
        badge={getStatusBadge(occurrence, format.today, t)}
        struck={isResolved}
        onPress={() => actions.openDetail(occurrence)}
        control={
          <CheckCircle
            checked={status === 'done'}
            label={joinLabels(title, dueText)}
            onPress={() => (status === 'done' ? actions.reopen(occurrence) : actions.finish(occurrence, 'done'))}
          />
        }
      />
    </SwipeableRow>
  );
}

// Occurrences are rebuilt after every change, so they are compared by their fields.
export const OccurrenceRow = memo(
  OccurrenceRowContent,
  (previous, next) => previous.showsDate === next.showsDate && shallow(previous.occurrence, next.occurrence),
);
