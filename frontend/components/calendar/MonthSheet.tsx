import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { RADIUS, SIZES, SPACING } from '../../constants/tokens';
import { joinDate, splitDate, toMonthNumber } from '../../domain/time/dates';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { PressableScale } from '../PressableScale';
import { Stepper } from '../Stepper';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface PickerProps {
  selectedDate: string;
  onSelect: (monthNumber: number) => void;
}

function MonthPicker({ selectedDate, onSelect }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useAppTheme();
  const { today, capitalize, getMonthName, formatMonthYear } = useFormat();
  const [year, setYear] = useState(splitDate(selectedDate).year);

  function renderMonth(month: number): ReactElement {
    const firstDate = joinDate(year, month, 1);
    const monthNumber = toMonthNumber(firstDate);
    const isSelected = monthNumber === toMonthNumber(selectedDate);
    const colorStyle = {
      backgroundColor: isSelected ? colors.primary : colors.surfaceVariant,
      borderColor: monthNumber === toMonthNumber(today) ? colors.primary : 'transparent',
    };
    return (
      <View key={month} style={[styles.cell, { width: isLargeText ? '50%' : '33.33%' }]}>
        <PressableScale
          role="radio"
          aria-checked={isSelected}
          aria-label={formatMonthYear(firstDate)}
          onPress={() => onSelect(monthNumber)}
          style={[styles.month, colorStyle]}
        >
          <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurface'} maxScale={1.6}>
            {capitalize(getMonthName(month))}
          </AppText>
        </PressableScale>
      </View>
    );
  }

  return (
    <>
      <Stepper
        label={t('calendar.year')}
        value={year}
        min={splitDate(MIN_DATE).year}
        max={splitDate(MAX_DATE).year}
        onChange={setYear}
      />
      <View role="radiogroup" aria-label={t('calendar.chooseMonth')} style={styles.grid}>
        {MONTHS.map(renderMonth)}
      </View>
    </>
  );
}

interface Props extends PickerProps {
  visible: boolean;
  /** Choosing a month calls `onClose`, then `onSelect`. */
  onClose: () => void;
}

export function MonthSheet({ visible, selectedDate, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  function selectMonth(monthNumber: number): void {
    onClose();
    onSelect(monthNumber);
  }

  return (
    <BottomSheet visible={visible} title={t('calendar.chooseMonth')} onClose={onClose}>
      <MonthPicker selectedDate={selectedDate} onSelect={selectMonth} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  month: {
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
});
