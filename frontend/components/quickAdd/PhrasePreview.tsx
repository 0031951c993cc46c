import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderDraft } from '../../domain/records/reminder';
import { listUpcomingDates } from '../../domain/reminders/listUpcomingDates';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceContext } from '../../hooks/useStore';
import { describeSchedule } from '../../i18n/describeSchedule';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

interface Props {
  draft: ReminderDraft;
  /** False when the schedule of `draft` consists of defaults only. */
  hasSchedule: boolean;
}

export function PhrasePreview({ draft, hasSchedule }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useOccurrenceContext();
  const [firstSlot, secondSlot] = listUpcomingDates(draft, 2, context);
  const isOneOff = draft.recurrence === 'none';

  function describeFirstDates(): string {
    if (!hasSchedule) return t('quickAdd.preview.noDate');
    if (isOneOff) {
      const schedule = describeSchedule(draft, t, format);
      return firstSlot ? schedule : t('quickAdd.preview.past', { schedule });
    }
    if (!firstSlot) return t('quickAdd.preview.noFutureDate');
    const values = { first: format.formatWeekdayDate(firstSlot.date), time: format.formatTime(firstSlot.time) };
    if (!secondSlot) return t('quickAdd.preview.first', values);
    return t('quickAdd.preview.firstAndSecond', { ...values, second: format.formatMediumDate(secondSlot.date) });
  }

  return (
    <RowGroup>
      <ListRow
        icon={firstSlot ? 'bell' : 'calendar-alert'}
        iconTone={firstSlot ? 'primary' : 'error'}
        title={draft.title || t('quickAdd.preview.untitled')}
        detail={describeFirstDates()}
      />
    </RowGroup>
  );
}
