import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { TimePicker as TimeDial } from 'react-native-paper-dates';

import { SPACING } from '../constants/tokens';
import { DEFAULT_TIME } from '../domain/reminders/reminderDrafts';
import { fromMinuteOfDay, toMinuteOfDay } from '../domain/time/dates';
import { useFormat } from '../hooks/useFormat';
import { useIsSpaceLimited } from '../hooks/useIsSpaceLimited';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { IconButton } from './IconButton';
import { usePickerLocale } from './usePickerLocale';

const NOON = '12:00';
const PRESET_TIMES = ['08:00', '09:00', '12:00', '18:00', '20:00', '22:00'];

interface Props {
  visible: boolean;
  title?: string;
  /** Every time is `HH:mm`. */
  value?: string | null;
  /** Choosing a preset or confirming the dial calls `onClose`, then `onSelect`. */
  onSelect: (time: string) => void;
  onClose: () => void;
}

interface Draft {
  time: string;
  focused: 'hours' | 'minutes';
}

interface DialChange {
  /** 0 to 24. */
  hours: number;
  minutes: number;
  focused?: Draft['focused'];
}

/** On the inner ring, the dial's `primary` disc reaches under the adjacent hours, which stay in `onSurface`. */
function createDialTheme(theme: MD3Theme): MD3Theme {
  const { colors } = theme;
  return { ...theme, colors: { ...colors, primary: colors.inversePrimary, onPrimary: colors.onSurface } };
}

export function TimePicker({ visible, title, value, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime, uses24HourClock } = useFormat();
  const locale = usePickerLocale();
  const isSpaceLimited = useIsSpaceLimited();
  const paperTheme = useTheme();
  const dialTheme = useMemo(() => createDialTheme(paperTheme), [paperTheme]);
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

  function updateDraft({ hours, minutes, focused }: DialChange): void {
    // The library reads a typed 12 as noon even when AM is selected, so a typed hour keeps the current half of the day.
    // Only its AM/PM switch reports `focused` in keyboard mode.
    const keepsHalfDay = isTyping && !uses24HourClock && !focused;
    setDraft((current) => {
      const hour = keepsHalfDay ? (hours % 12) + (current.time >= NOON ? 12 : 0) : hours % 24;
      return { time: fromMinuteOfDay(hour * 60 + minutes), focused: focused ?? current.focused };
    });
  }

  const minuteOfDay = toMinuteOfDay(draft.time);
  const presetChips = (
    <ChipRow scrollable>
      {PRESET_TIMES.map((time) => (
        <Chip
          key={time}
          label={formatTime(time)}
          selected={time === draft.time && Boolean(value)}
          onPress={() => selectTime(time)}
        />
      ))}
    </ChipRow>
  );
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
      {!isSpaceLimited && presetChips}
      <View style={styles.dial}>
        <PaperThemeProvider theme={dialTheme}>
          <TimeDial
            locale={locale}
            use24HourClock={uses24HourClock}
            inputType={isTyping ? 'keyboard' : 'picker'}
            focused={draft.focused}
            hours={Math.floor(minuteOfDay / 60)}
            minutes={minuteOfDay % 60}
            onFocusInput={(focused) => setDraft((current) => ({ ...current, focused }))}
            onChange={updateDraft}
          />
        </PaperThemeProvider>
      </View>
      {/* Above the dial, the presets would push its lowest hours out of view. */}
      {isSpaceLimited && presetChips}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', paddingTop: SPACING.sm },
});
