import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canMove } from '../../domain/occurrences/moveOccurrence';
import type { Reminder } from '../../domain/records/reminder';
import type { ReminderDetail } from '../../domain/reminderDetail/buildReminderDetail';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { useStore } from '../../hooks/useStore';
import { endReminder, pauseReminder, resumeReminder } from '../../store/reminderActions';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { ConfirmSheet } from '../ConfirmSheet';
import { MissedSheet } from '../occurrences/MissedSheet';
import { MoveSheet } from './MoveSheet';
import { PauseSheet } from './PauseSheet';
import { SnoozeSheet } from './SnoozeSheet';

export type ReminderSheetName = 'menu' | 'snooze' | 'move' | 'pause' | 'end' | 'missed';

interface Props {
  reminder: Reminder;
  detail: ReminderDetail;
  openSheet: ReminderSheetName | null;
  onOpenSheetChange: (name: ReminderSheetName | null) => void;
  /** Undefined returns the hero to its default occurrence. */
  onSelect: (occurrenceId: string | undefined) => void;
  onSkip: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

/** The menu of Reminder detail, and the sheets that it and the hero open. */
export function ReminderSheets({
  reminder,
  detail: { shown, suspension, next },
  openSheet,
  onOpenSheetChange,
  onSelect,
  onSkip,
  onDuplicate,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const actions = useOccurrenceActions();
  const closeSheet = (): void => onOpenSheetChange(null);
  const isActionable = shown !== undefined && canMove(reminder, shown);
  const isRunningSeries = reminder.recurrence !== 'none' && (isActionable || next.length > 0);

  function pauseSeries(untilDate?: string): void {
    if (pauseReminder(store, reminder.id, untilDate)) onSelect(undefined);
  }

  function endSeries(): void {
    if (!endReminder(store, reminder.id)) return;
    onSelect(undefined);
    closeSheet();
  }

  const menuActions: (SheetAction | false)[] = [
    isActionable && { icon: 'redo', label: t('detail.menu.skip'), onPress: onSkip },
    isActionable && {
      icon: 'calendar-arrow-right',
      label: t('detail.menu.move'),
      onPress: () => onOpenSheetChange('move'),
    },
    suspension
      ? { icon: 'play', label: t('detail.suspension.resume'), onPress: () => resumeReminder(store, reminder.id) }
      : isRunningSeries && { icon: 'pause', label: t('detail.menu.pause'), onPress: () => onOpenSheetChange('pause') },
    { icon: 'content-copy', label: t('detail.menu.duplicate'), onPress: onDuplicate },
    (suspension ? suspension.type === 'paused' : isRunningSeries) && {
      icon: 'stop-circle-outline',
      label: t('detail.menu.end'),
      onPress: () => onOpenSheetChange('end'),
    },
    { icon: 'delete-outline', label: t('common.actions.delete'), destructive: true, onPress: onDelete },
  ];

  return (
    <>
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={reminder.title}
        actions={menuActions.filter((action) => action !== false)}
      />
      {shown && (
        <>
          <SnoozeSheet
            visible={openSheet === 'snooze'}
            onSnooze={(durationMin) => {
              onSelect(shown.id);
              actions.snooze(shown, durationMin);
            }}
            onMove={() => onOpenSheetChange('move')}
            onClose={closeSheet}
          />
          <MoveSheet
            visible={openSheet === 'move'}
            reminder={reminder}
            occurrence={shown}
            onMoved={onSelect}
            onClose={closeSheet}
          />
        </>
      )}
      <PauseSheet visible={openSheet === 'pause'} onPause={pauseSeries} onClose={closeSheet} />
      <ConfirmSheet
        visible={openSheet === 'end'}
        title={t('detail.end.title')}
        message={t('detail.end.message')}
        confirmLabel={t('detail.menu.end')}
        onConfirm={endSeries}
        onClose={closeSheet}
      />
      <MissedSheet reminderId={openSheet === 'missed' ? reminder.id : null} onClose={closeSheet} />
    </>
  );
}
