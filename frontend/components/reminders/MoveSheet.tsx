import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DATE } from '../../constants/limits';
import { findMoveError, type MoveError } from '../../domain/occurrences/moveOccurrence';
import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { createOccurrenceId } from '../../domain/occurrences/occurrenceIds';
import type { Reminder } from '../../domain/records/reminder';
import { maxDate } from '../../domain/time/dates';
import { isSameDateTime, toInstant, toLocalDateTime, type LocalDateTime } from '../../domain/time/timeZones';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import { describeDateTime } from '../../i18n/describeOccurrence';
import { moveOccurrence } from '../../store/occurrenceActions';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DatePicker } from '../DatePicker';
import { FieldError } from '../FieldError';
import { RowGroup } from '../RowGroup';
import { TimePicker } from '../TimePicker';
import { showToast } from '../toast';
import { ValueRow } from '../ValueRow';

interface Props {
  visible: boolean;
  reminder: Reminder;
  occurrence: Occurrence;
  /** A moved occurrence has a new ID. */
  onMoved: (occurrenceId: string) => void;
  onClose: () => void;
}

export function MoveSheet({ visible, reminder, occurrence, onMoved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const [edits, setEdits] = useState<Partial<LocalDateTime>>({});
  const [error, setError] = useState<MoveError | null>(null);
  const [openPicker, setOpenPicker] = useState<keyof LocalDateTime | null>(null);
  const current = { date: occurrence.localDate, time: occurrence.localTime };
  const target = { date: maxDate(current.date, format.today), time: current.time, ...edits };

  function updateTarget(fields: Partial<LocalDateTime>): void {
    setEdits({ ...edits, ...fields });
    setError(null);
  }

  function closeSheet(): void {
    setEdits({});
    setError(null);
    onClose();
  }

  function submitMove(): void {
    // The state's clock can be up to a minute behind the one that the move is checked against.
    const context = { ...store.getState(), now: store.services.device.getNow() };
    if (isSameDateTime(target, current) && occurrence.dueAt > context.now) return closeSheet();
    const moveError = findMoveError(reminder, target, context);
    setError(moveError);
    if (moveError || !moveOccurrence(store, occurrence.id, target)) return;

    onMoved(createOccurrenceId(reminder.id, toLocalDateTime(toInstant(target, context.timeZone), reminder.timezone)));
    showToast({ message: t('detail.move.moved', { dateTime: describeDateTime(target.date, target.time, format) }) });
    closeSheet();
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        onClose={closeSheet}
        title={t('detail.menu.move')}
        subtitle={reminder.recurrence === 'none' ? undefined : t('detail.move.seriesUnchanged')}
        footer={<Button label={t('detail.move.confirm')} onPress={submitMove} />}
      >
        <RowGroup>
          <ValueRow
            icon="calendar"
            label={t('detail.move.date')}
            value={format.formatRelativeDay(target.date)}
            onPress={() => setOpenPicker('date')}
          />
          <ValueRow
            icon="clock-outline"
            label={t('detail.move.time')}
            value={format.formatTime(target.time)}
            onPress={() => setOpenPicker('time')}
          />
        </RowGroup>
        <FieldError message={error ? t(`detail.move.errors.${error}`) : undefined} />
      </BottomSheet>
      <DatePicker
        visible={openPicker === 'date'}
        value={target.date}
        minDate={format.today}
        maxDate={MAX_DATE}
        onSelect={(date) => updateTarget({ date })}
        onClose={() => setOpenPicker(null)}
      />
      <TimePicker
        visible={openPicker === 'time'}
        value={target.time}
        onSelect={(time) => updateTarget({ time })}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
