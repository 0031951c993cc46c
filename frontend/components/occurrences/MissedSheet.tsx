import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findOccurrence } from '../../domain/occurrences/findOccurrences';
import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { useDoublePressGuard } from '../../hooks/useDoublePressGuard';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useAppState, useOccurrenceContext } from '../../hooks/useStore';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { CheckCircle } from '../CheckCircle';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

const MAX_LISTED_COUNT = 12;

interface Props {
  /** Null closes the sheet. */
  reminderId: string | null;
  onClose: () => void;
}

/** Completes or skips a reminder's unresolved missed occurrences, one at a time or all together. */
export function MissedSheet({ reminderId, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useOccurrenceActions();
  const context = useOccurrenceContext();
  // The next row replaces a resolved one, so it would receive the second press of a double tap.
  const runOnce = useDoublePressGuard();
  const shownId = useRetainedValue(reminderId);
  const reminder = useAppState(({ data }) => (shownId === null ? undefined : data.reminders[shownId]));
  const missedCount = reminder?.unresolvedMissedIds.length ?? 0;

  useEffect(() => {
    if (reminderId !== null && missedCount === 0) onClose();
  }, [reminderId, missedCount, onClose]);

  if (!reminder) return null;
  const occurrences = reminder.unresolvedMissedIds
    .slice(0, MAX_LISTED_COUNT)
    .flatMap((id) => findOccurrence(reminder, id, context) ?? []);

  function renderRow(occurrence: Occurrence): ReactElement {
    const title = format.capitalize(format.formatLongDate(occurrence.localDate));
    return (
      <ListRow
        key={occurrence.id}
        title={title}
        detail={format.formatTime(occurrence.localTime)}
        control={
          <View style={styles.controls}>
            <IconButton
              icon="redo"
              color="onSurfaceVariant"
              label={t('occurrences.actions.label', { action: t('occurrences.actions.skip'), title })}
              onPress={() => runOnce(() => actions.finish(occurrence, 'skipped'))}
            />
            <CheckCircle
              checked={false}
              label={title}
              onPress={() => runOnce(() => actions.finish(occurrence, 'done'))}
            />
          </View>
        }
      />
    );
  }

  return (
    <BottomSheet
      visible={reminderId !== null}
      onClose={onClose}
      title={reminder.title}
      subtitle={missedCount > 0 ? t('occurrences.missedSheet.subtitle', { count: missedCount }) : undefined}
      footer={
        <>
          <Button
            label={t('occurrences.missedSheet.completeAll')}
            onPress={() => runOnce(() => actions.resolveAllMissed(reminder.id, 'done'))}
          />
          <Button
            variant="text"
            label={t('occurrences.missedSheet.skipAll')}
            onPress={() => runOnce(() => actions.resolveAllMissed(reminder.id, 'skipped'))}
          />
        </>
      }
    >
      {missedCount > 0 && <RowGroup>{occurrences.map(renderRow)}</RowGroup>}
      {missedCount > MAX_LISTED_COUNT && (
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {t('occurrences.missedSheet.more', { count: missedCount - MAX_LISTED_COUNT })}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
