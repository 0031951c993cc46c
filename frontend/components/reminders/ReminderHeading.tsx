import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { findReminderPrice } from '../../domain/radar/findReminderPrice';
import type { Reminder } from '../../domain/records/reminder';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/describeOccurrence';
import { describeRecurrence } from '../../i18n/describeSchedule';
import { AppText } from '../AppText';
import { ReminderIconTile } from './ReminderIconTile';

const TILE_SIZE = 64;

interface Props {
  reminder: Reminder;
}

export function ReminderHeading({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isLargeText } = useAppTheme();
  const price = useAppState(({ data }) => findReminderPrice(data.expenses, reminder));
  const summary = joinDetails(
    reminder.type !== 'standard' && t(`editor.types.${reminder.type}`),
    describeRecurrence(reminder, t, format),
    price && format.formatMoney(price.amount, price.currency),
  );

  return (
    <View style={[styles.heading, !isLargeText && styles.horizontal]}>
      <ReminderIconTile reminderId={reminder.id} size={TILE_SIZE} />
      <View style={styles.texts}>
        <AppText role="heading" variant="headline">
          {reminder.title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {summary}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACING.lg, rowGap: SPACING.sm, marginBottom: SPACING.xs },
  horizontal: { flexDirection: 'row' },
  texts: { flexShrink: 1, justifyContent: 'center', gap: 2 },
});
