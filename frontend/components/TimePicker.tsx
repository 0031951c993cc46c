import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimePicker as TimeDial } from 'react-native-paper-dates';

import { SPACING } from '../constants/tokens';
import { fromMinuteOfDay, toMinuteOfDay } from '../domain/time/dates';
import { useFormat } from '../hooks/useFormat';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { IconButton } from './IconButton';
import { usePickerLocale } from './usePickerLocale';

const DEFAULT_TIME = '09:00';
const DEFAULT_PRESETS = ['08:00', '09:00', '12:00', '18:00', '20:00', '22:00'];

interface Props {
  visible: boolean;
  title?: string;
  /** Every time is `HH:mm`. */
  value?: string | null;
  presets?: readonly string[];
  /** Choosing a preset or confirming the dial calls `onClose`, then `onSelect`. */
  onSelect: (time: string) => void;
  onClose: () => void;
}

interface Draft {
  time: string;
  focused: 'hours' | 'minutes';
}

export function TimePicker({
  visible,
  title,
  value,
  presets = DEFAULT_PRESETS,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime, uses24HourClock } = useFormat();
  const locale = usePickerLocale();
  const initialDraft: Draft = { time: value || DEFAULT_TIME, focused: 'hours' };
  const [draft, setDraft] = useState(initialDraft);
  const [isTyping, setIsTyping] = useState(false);
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setDraft(initialDraft);
  }

  function selectTime(time: string): void {
    onClose();
    onSelect(time);
  }

  const minuteOfDay = toMinuteOfDay(draft.time);
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={title ?? t('common.timePicker.title')}
      headerAction={
        <IconButton
          icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
          label={t(isTyping ? 'common.timePicker.useDial' : 'common.timePicker.useKeyboard')}
          color="primary"
          onPress={() => setIsTyping(!isTyping)}
        />
      }
      footer={
        <Button
          label={t('common.timePicker.confirm', { time: formatTime(draft.time) })}
          onPress={() => selectTime(draft.time)}
        />
      }
    >
      <ChipRow scrollable>
        {presets.map((time) => (
          <Chip
            key={time}
            label={formatTime(time)}
            selected={time === draft.time && Boolean(value)}
            onPress={() => selectTime(time)}
          />
        ))}
      </ChipRow>
      <View style={styles.dial}>
        <TimeDial
          locale={locale}
          use24HourClock={uses24HourClock}
          inputType={isTyping ? 'keyboard' : 'picker'}
          focused={draft.focused}
          hours={Math.floor(minuteOfDay / 60)}
          minutes={minuteOfDay % 60}
          onFocusInput={(focused) => setDraft((current) => ({ ...current, focused }))}
          // The dial reports midnight as hour 24.
          onChange={({ hours, minutes, focused }) =>
            setDraft((current) => ({
              time: fromMinuteOfDay((hours % 24) * 60 + minutes),
              focused: focused ?? current.focused,
            }))
          }
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', paddingTop: SPACING.sm },
});
