import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { previewSchedule, type ScheduleNotice } from '../../domain/editor/previewSchedule';
import type { Reminder } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceContext } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/describeOccurrence';
import { describeSchedule, getTimeZoneCity } from '../../i18n/describeSchedule';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { useDerivedValue } from './useEditorForm';
import { useScheduleDraft } from './useScheduleDraft';

interface Props {
  /** The reminder being edited. */
  reminder?: Reminder;
}

/** The schedule as a sentence, its next dates, and whatever the user might not expect of it. */
export function ScheduleSummary({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useOccurrenceContext();
  const draft = useScheduleDraft();
  const enteredTimes = useDerivedValue((values) => values.schedule.times);
  const { nextSlots, notices } = previewSchedule(draft, reminder, context);

  function describeNotice(notice: ScheduleNotice): string {
    if (notice.type === 'keptTimes') {
      return t('editor.notices.keptTimes', { dates: format.formatList(notice.dates.map(format.formatMediumDate)) });
    }
    if (notice.type !== 'cancellationPassed') return t(`editor.notices.${notice.type}`);
    return t('editor.notices.cancellationPassed', {
      renewalDate: format.formatMediumDate(notice.renewalDate),
      deadline: format.formatMediumDate(notice.deadline),
    });
  }

  const messages = notices.map(describeNotice);
  const droppedTimes = enteredTimes.filter((time) => !draft.times.includes(time));
  if (droppedTimes.length > 0) {
    messages.push(t('editor.notices.droppedTimes', { times: format.formatList(droppedTimes.map(format.formatTime)) }));
  }
  const schedule = describeSchedule(draft, t, format);
  const isInOtherZone = draft.timezone !== context.timeZone;
  const isOnlyStartDate = draft.recurrence === 'none' && nextSlots.every((slot) => slot.date === draft.startDate);
  const dates = joinDetails(...nextSlots.map((slot) => format.formatShortDate(slot.date).replaceAll(' ', '\u00a0')));

  return (
    <>
      <Card variant="filled" padded={false} style={styles.summary} testID="schedule-summary">
        <Icon name="calendar-check" size={20} color="onSurfaceVariant" />
        <View style={styles.texts}>
          <AppText variant="label">
            {isInOtherZone ? t('editor.summary.inZone', { schedule, city: getTimeZoneCity(draft.timezone) }) : schedule}
          </AppText>
          {nextSlots.length > 0 && !isOnlyStartDate && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {t(draft.renewal?.noticePeriod ? 'editor.summary.nextDeadlines' : 'editor.summary.nextDates', { dates })}
            </AppText>
          )}
        </View>
      </Card>
      {messages.map((message) => (
        <Banner key={message} tone="error" icon="alert-circle" message={message} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 10, padding: SPACING.md },
  texts: { flex: 1 },
});
