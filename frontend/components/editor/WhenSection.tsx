import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeStartDate } from '../../domain/editor/editSchedule';
import type { Reminder, ReminderType } from '../../domain/records/reminder';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { AlertsRow } from './AlertsRow';
import { DateRow } from './DateRow';
import { RepeatsRow } from './RepeatsRow';
import { ScheduleSummary } from './ScheduleSummary';
import { TimesRow } from './TimesRow';
import { useEditorField } from './useEditorForm';

interface Props {
  type: ReminderType;
  /** The reminder being edited. */
  reminder?: Reminder;
}

export function WhenSection({ type, reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useEditorField('schedule');
  const { value: schedule, onChange } = field;
  const isSeries = schedule.recurrence !== 'none';
  const dateField = isSeries ? 'starts' : 'date';

  function describeError(): string | undefined {
    if (isSeries && schedule.endDate && schedule.endDate < schedule.startDate) return t('editor.errors.endBeforeStart');
    return fieldState.invalid ? t('editor.errors.invalidSchedule') : undefined;
  }

  return (
    <Section title={t('editor.sections.when')}>
      <RowGroup>
        <DateRow
          label={t(`editor.fields.${type === 'renewal' ? 'renewsOn' : dateField}`)}
          icon="calendar"
          value={schedule.startDate}
          onSelect={(startDate) => onChange(changeStartDate(schedule, startDate))}
        />
        <RepeatsRow schedule={schedule} error={describeError()} onChange={onChange} />
        <TimesRow schedule={schedule} onChange={(times) => onChange({ ...schedule, times })} />
        <AlertsRow />
      </RowGroup>
      <ScheduleSummary reminder={reminder} />
    </Section>
  );
}
