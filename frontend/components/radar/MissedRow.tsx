import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { useOccurrenceFacts } from '../../hooks/useOccurrenceFacts';
import { useReminderIcon } from '../../hooks/useReminderIcon';
import { joinDetails } from '../../i18n/describeOccurrence';
import { CheckCircle } from '../CheckCircle';
import { ListRow } from '../ListRow';
import { STATUS_STYLES } from '../occurrences/statusBadges';
import { joinLabels } from '../RowLabel';
import { SwipeableRow } from '../SwipeableRow';
import type { SwipeAction } from '../swipeActions';

interface Props {
  /** The oldest of the reminder's unresolved missed occurrences. */
  occurrence: Occurrence;
  missedCount: number;
  onResolve: (reminderId: string) => void;
}

function MissedRowContent({ occurrence, missedCount, onResolve }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMediumDate } = useFormat();
  const actions = useOccurrenceActions();
  const { id, reminderId, title, localDate } = occurrence;
  const { icon, color } = useReminderIcon(reminderId);
  const { priceText } = useOccurrenceFacts(occurrence);
  const countText = t('occurrences.missedCount', { count: missedCount });
  const skipAllAction: SwipeAction = {
    name: 'skipAll',
    label: t('occurrences.missedSheet.skipAll'),
    icon: 'redo',
    onPress: () => actions.resolveAllMissed(reminderId, 'skipped'),
  };

  return (
    <SwipeableRow itemKey={id} actions={[skipAllAction]}>
      <ListRow
        title={title}
        detail={joinDetails(t('occurrences.since', { date: formatMediumDate(localDate) }), priceText)}
        icon={icon}
        iconColor={color}
        badge={{ ...STATUS_STYLES.missed, label: countText }}
        onPress={() => actions.openDetail(occurrence)}
        control={
          <CheckCircle checked={false} label={joinLabels(title, countText)} onPress={() => onResolve(reminderId)} />
        }
      />
    </SwipeableRow>
  );
}

export const MissedRow = memo(
  MissedRowContent,
  (previous, next) =>
    previous.missedCount === next.missedCount &&
    previous.onResolve === next.onResolve &&
    shallow(previous.occurrence, next.occurrence),
);
