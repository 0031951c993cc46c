import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import {
  listZoneSchedules,
  ZONE_ANSWERS,
  type ZoneAnswer,
  type ZoneSchedule,
} from '../../domain/radar/listZoneSchedules';
import { useFormat } from '../../hooks/useFormat';
import { useAppState, useOccurrenceContext, useStore } from '../../hooks/useStore';
import { describeDateTime } from '../../i18n/describeOccurrence';
import { answerTimeZonePrompt } from '../../store/reminderActions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface Props {
  /** Shows the prompt only when it concerns this reminder. */
  reminderId?: string;
}

/** Both answers have the same weight, because choosing between them is a medical decision. */
export function TimeZonePrompt({ reminderId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const reminders = useAppState((state) => state.data.reminders);
  const context = useOccurrenceContext();
  const schedules = useMemo(() => listZoneSchedules(reminders, context), [reminders, context]);
  if (!schedules.some((schedule) => reminderId === undefined || schedule.reminderId === reminderId)) return null;

  function describeTimes(schedule: ZoneSchedule, answer: ZoneAnswer): string {
    return schedule[answer]
      .map(({ date, time }) => (schedule.isDaily ? format.formatTime(time) : describeDateTime(date, time, format)))
      .join(', ');
  }

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="earth" size={36} />
        <AppText role="heading" variant="section">
          {t('radar.timeZone.title')}
        </AppText>
      </View>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('radar.timeZone.message')}
      </AppText>
      {ZONE_ANSWERS.map((answer) => (
        <Card key={answer} padded={false} style={styles.option} testID={`zone-option-${answer}`}>
          <AppText variant="rowTitle">{t(`radar.timeZone.${answer}.title`)}</AppText>
          {schedules.map((schedule) => (
            <View key={schedule.reminderId} accessible style={styles.schedule}>
              <AppText variant="secondary" color="onSurfaceVariant">
                {schedule.title}
              </AppText>
              <AppText variant="label">{describeTimes(schedule, answer)}</AppText>
            </View>
          ))}
          <Button
            compact
            variant="secondary"
            label={t(`radar.timeZone.${answer}.action`)}
            onPress={() => answerTimeZonePrompt(store, answer)}
            style={styles.answer}
          />
        </Card>
      ))}
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('radar.timeZone.advice')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  option: { gap: SPACING.xs, padding: SPACING.md },
  schedule: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  answer: { marginTop: SPACING.xs },
});
