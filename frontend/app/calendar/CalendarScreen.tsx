import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CalendarList } from '../../components/calendar/CalendarList';
import { MonthSheet } from '../../components/calendar/MonthSheet';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { SHADOWS, SPACING } from '../../constants/tokens';
import { getInitialDate, isSupportedMonth } from '../../domain/calendar/monthNavigation';
import { splitDate, toMonthNumber } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { today, capitalize, getMonthName, formatLongDate, formatMonthYear } = useFormat();
  const navigation = useNavigation();
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isMonthSheetVisible, setIsMonthSheetVisible] = useState(false);
  const selectedDate = chosenDate ?? today;
  const { year, month } = splitDate(selectedDate);
  const monthNumber = toMonthNumber(selectedDate);
  const selectDate = useCallback((date: string) => setChosenDate(date === today ? null : date), [today]);

  function showMonth(targetMonthNumber: number): void {
    if (targetMonthNumber === monthNumber || !isSupportedMonth(targetMonthNumber)) return;
    const date = getInitialDate(targetMonthNumber, today);
    selectDate(date);
    AccessibilityInfo.announceForAccessibility(formatMonthYear(date));
  }

  function renderArrow(monthOffset: 1 | -1): ReactElement {
    return (
      <IconButton
        variant="outlined"
        icon={monthOffset > 0 ? 'chevron-right' : 'chevron-left'}
        label={t(monthOffset > 0 ? 'calendar.nextMonth' : 'calendar.previousMonth')}
        disabled={!isSupportedMonth(monthNumber + monthOffset)}
        onPress={() => showMonth(monthNumber + monthOffset)}
      />
    );
  }

  const monthName = capitalize(getMonthName(month));
  return (
    <>
      <TabScreen
        testID="calendar-screen"
        scrollable={false}
        overline={String(year)}
        title={monthName}
        titleAction={{
          label: t('calendar.titleAction', { year: String(year), month: monthName }),
          onPress: () => setIsMonthSheetVisible(true),
        }}
        actions={
          <>
            {renderArrow(-1)}
            {renderArrow(1)}
          </>
        }
        footerVariant="transparent"
        footer={
          <View style={styles.footer}>
            {selectedDate !== today && (
              <Button
                compact
                variant="secondary"
                icon="calendar-today"
                label={t('common.days.today')}
                onPress={() => setChosenDate(null)}
                style={styles.todayButton}
              />
            )}
            <IconButton
              variant="floating"
              icon="plus"
              label={t('calendar.createOnDate', { date: formatLongDate(selectedDate) })}
              onPress={() => navigation.navigate('Editor', { draft: { startDate: selectedDate } })}
            />
          </View>
        }
      >
        <CalendarList
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          onSwipe={(monthOffset) => showMonth(monthNumber + monthOffset)}
        />
      </TabScreen>
      <MonthSheet
        visible={isMonthSheetVisible}
        selectedDate={selectedDate}
        onSelect={showMonth}
        onClose={() => setIsMonthSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  todayButton: { flexShrink: 1, marginRight: 'auto', boxShadow: SHADOWS.raised },
});
