import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DAILY_TIME_COUNT } from '../../constants/limits';
import { getActiveTimes } from '../../domain/editor/editorValues';
import type { Schedule } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Icon } from '../Icon';
import { RowPressable } from '../RowPressable';
import { TimePicker } from '../TimePicker';
import { showToast } from '../toast';
import { ValueRow } from '../ValueRow';

interface Props {
  schedule: Schedule;
  onChange: (times: string[]) => void;
}

/** One time as a row, or the times of a daily schedule as chips. */
export function TimesRow({ schedule, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  // `editedTime` is null when the picker adds a time.
  const [picker, setPicker] = useState({ isOpen: false, editedTime: null as string | null });
  const times = getActiveTimes(schedule);
  const openPicker = (editedTime: string | null): void => setPicker({ isOpen: true, editedTime });
  const omitTime = (omittedTime: string | null): string[] => times.filter((time) => time !== omittedTime);

  function selectTime(time: string): void {
    const otherTimes = omitTime(picker.editedTime);
    if (otherTimes.includes(time)) showToast({ message: t('editor.times.duplicate', { time: formatTime(time) }) });
    else onChange([...otherTimes, time].sort());
  }

  function addTime(): void {
    if (times.length < MAX_DAILY_TIME_COUNT) openPicker(null);
    else showToast({ message: t('editor.times.limit', { limit: MAX_DAILY_TIME_COUNT }) });
  }

  return (
    <>
      {schedule.recurrence === 'daily' ? (
        <RowPressable>
          <Icon name="clock-outline" color="primary" />
          <ChipRow>
            {times.map((time) => (
              <Chip
                key={time}
                label={formatTime(time)}
                onPress={() => openPicker(time)}
                onRemove={times.length > 1 ? () => onChange(omitTime(time)) : undefined}
              />
            ))}
            <Chip
              icon="plus"
              label={t('common.actions.add')}
              accessibilityLabel={t('editor.times.add')}
              onPress={addTime}
            />
          </ChipRow>
        </RowPressable>
      ) : (
        <ValueRow
          label={t('editor.fields.time')}
          icon="clock-outline"
          value={formatTime(times[0]!)}
          onPress={() => openPicker(times[0]!)}
        />
      )}
      <TimePicker
        visible={picker.isOpen}
        title={picker.editedTime ? undefined : t('editor.times.add')}
        value={picker.editedTime}
        onSelect={selectTime}
        onClose={() => setPicker({ ...picker, isOpen: false })}
      />
    </>
  );
}
