import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleValues } from '../../domain/editor/editorValues';
import {
  changeMonthlyRuleKind,
  getMonthlyRule,
  getMonthlyRuleKind,
  MONTHLY_RULE_KINDS,
} from '../../domain/editor/editSchedule';
import type { MonthlyRule } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { describeMonthlyRule } from '../../i18n/describeSchedule';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Note } from '../Note';
import { SegmentedControl } from '../SegmentedControl';
import { CountField } from './CountField';
import { WeekdayPicker } from './WeekdayPicker';

const ORDINALS = [1, 2, 3, 4, 5, -1] as const;
const SHORTEST_MONTH_DAY_COUNT = 28;
const LONGEST_MONTH_DAY_COUNT = 31;

interface Props {
  schedule: ScheduleValues;
  onChange: (schedule: ScheduleValues) => void;
}

export function MonthlyRuleFields({ schedule, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rule = getMonthlyRule(schedule);
  const changeRule = (monthlyRule: MonthlyRule): void => onChange({ ...schedule, monthlyRule });

  return (
    <>
      <SegmentedControl
        label={t('editor.repeats.monthlyRule')}
        options={MONTHLY_RULE_KINDS.map((kind) => ({ value: kind, label: t(`editor.repeats.monthlyKinds.${kind}`) }))}
        value={getMonthlyRuleKind(rule)}
        onChange={(kind) => onChange(changeMonthlyRuleKind(schedule, kind))}
      />
      {rule !== 'lastDay' && 'monthDay' in rule && (
        <>
          <CountField
            label={t('editor.repeats.monthlyRule')}
            description={format.capitalize(describeMonthlyRule(rule, t, format))}
            value={rule.monthDay}
            max={LONGEST_MONTH_DAY_COUNT}
            onChange={(monthDay) => changeRule({ monthDay })}
          />
          {rule.monthDay > SHORTEST_MONTH_DAY_COUNT && <Note message={t('editor.repeats.shortMonths')} />}
        </>
      )}
      {rule !== 'lastDay' && 'ordinal' in rule && (
        <>
          <ChipRow>
            {ORDINALS.map((ordinal) => (
              <Chip
                key={ordinal}
                label={format.capitalize(t(`schedule.ordinals.${ordinal}`))}
                selected={ordinal === rule.ordinal}
                onPress={() => changeRule({ ...rule, ordinal })}
              />
            ))}
          </ChipRow>
          <WeekdayPicker selectedWeekdays={[rule.weekday]} onPress={(weekday) => changeRule({ ...rule, weekday })} />
          {rule.ordinal === 5 && <Note message={t('editor.repeats.fifthWeekday')} />}
        </>
      )}
    </>
  );
}
