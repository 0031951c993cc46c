import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toFinishedOccurrence } from '../../domain/occurrences/finishedOccurrences';
import type { HistoryRow } from '../../domain/records/historyRow';
import { useFormat } from '../../hooks/useFormat';
import { useReminderIcon } from '../../hooks/useReminderIcon';
import { useAppState } from '../../hooks/useStore';
import { describeDateTime, joinDetails } from '../../i18n/describeOccurrence';
import { ListRow } from '../ListRow';
import { getStatusBadge } from '../occurrences/statusBadges';
import { describeAction } from './describeHistory';

interface Props {
  row: HistoryRow;
  onCorrect: (occurrenceId: string) => void;
}

function HistoryEntryRowContent({ row, onCorrect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const reminder = useAppState(({ data }) => data.reminders[row.reminderId]);
  const timeZone = useAppState((state) => state.timeZone);
  const { icon, color } = useReminderIcon(row.reminderId);
  if (!reminder) return null;

  const occurrence = toFinishedOccurrence(reminder, row, timeZone);
  const { id, title, localDate, localTime } = occurrence;
  // Rows are grouped by their date in the reminder's zone, which can be another day in the device's.
  const dueText =
    localDate === row.date ? format.formatTime(localTime) : describeDateTime(localDate, localTime, format);
  return (
    <ListRow
      testID="history-row"
      title={title}
      detail={joinDetails(dueText, describeAction(occurrence, timeZone, t, format))}
      icon={icon}
      iconColor={color}
      trailingBadge={getStatusBadge(occurrence, format.today, t)}
      accessibilityHint={t('history.rowHint')}
      onPress={() => onCorrect(id)}
    />
  );
}

export const HistoryEntryRow = memo(HistoryEntryRowContent);
