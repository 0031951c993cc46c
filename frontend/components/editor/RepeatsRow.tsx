import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_INTERVAL } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { getActiveTimes, type ScheduleValues } from '../../domain/editor/editorValues';
import { changeRecurrence, getSelectedWeekdays, toggleWeekday } from '../../domain/editor/editSchedule';
import { RECURRENCES } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { describeRecurrence, describeSchedule } from '../../i18n/describeSchedule';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { CountField } from './CountField';
import { DateRow } from './DateRow';
import { MonthlyRuleFields } from './MonthlyRuleFields';
import { SheetRow } from './SheetRow';
import { WeekdayPicker } from './WeekdayPicker';

interface Props {
  schedule: ScheduleValues;
  error?: string;
  onChange: (schedule: ScheduleValues) => void;
}

function RepeatOptions({ schedule, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  return (
    <>
      <RowGroup>
        {RECURRENCES.map((recurrence) => (
          <View key={recurrence}>
            <OptionRow
              label={t(`editor.repeats.options.${recurrence}`)}
              selected={recurrence === schedule.recurrence}
              onPress={() => onChange(changeRecurrence(schedule, recurrence, today))}
            />
            {recurrence === schedule.recurrence && recurrence !== 'none' && (
              <View style={styles.options}>
                <CountField
                  label={t('editor.repeats.interval')}
                  description={t(`schedule.every.${recurrence}`, { count: schedule.interval })}
                  value={schedule.interval}
                  max={MAX_INTERVAL}
                  onChange={(interval) => onChange({ ...schedule, interval })}
                />
                {recurrence === 'weekly' && (
                  <WeekdayPicker
                    multiple
                    selectedWeekdays={getSelectedWeekdays(schedule)}
                    onPress={(weekday) => onChange(toggleWeekday(schedule, weekday))}
                  />
                )}
                {recurrence === 'monthly' && <MonthlyRuleFields schedule={schedule} onChange={onChange} />}
              </View>
            )}
          </View>
        ))}
      </RowGroup>
      {schedule.recurrence !== 'none' && (
        <RowGroup>
          <DateRow
            label={t('editor.repeats.ends')}
            icon="calendar-end"
            value={schedule.endDate}
            placeholder={t('editor.repeats.never')}
            minDate={schedule.startDate}
            error={error}
            onSelect={(endDate) => onChange({ ...schedule, endDate })}
            clearAction={{
              label: t('editor.repeats.noEndDate'),
              onPress: () => onChange({ ...schedule, endDate: undefined }),
            }}
          />
        </RowGroup>
      )}
    </>
  );
}

export function RepeatsRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { schedule, error } = props;
  return (
    <SheetRow
      label={t('editor.fields.repeats')}
      icon="repeat"
      value={describeRecurrence(schedule, t, format)}
      error={error}
      subtitle={describeSchedule({ ...schedule, times: getActiveTimes(schedule) }, t, format)}
      renderContent={() => <RepeatOptions {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
