import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canMove } from '../../domain/occurrences/moveOccurrence';
import type { Reminder } from '../../domain/records/reminder';
import type { ReminderDetail } from '../../domain/reminderDetail/buildReminderDetail';
import { useStore } from '../../hooks/useStore';
import { resumeReminder } from '../../store/reminderActions';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { FinishedHero } from './FinishedHero';
import { PendingHero } from './PendingHero';
import { SuspensionNotice } from './SuspensionNotice';

interface Props {
  reminder: Reminder;
  detail: ReminderDetail;
  onFinish: (state: 'done' | 'skipped') => void;
  onSnooze: () => void;
  onCorrect: (occurrenceId: string) => void;
  onShowNext: () => void;
  onEdit: () => void;
}

export function DetailHero({
  reminder,
  detail,
  onFinish,
  onSnooze,
  onCorrect,
  onShowNext,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { shown, suspension, next } = detail;
  const suspensionNotice = suspension && (
    <SuspensionNotice
      suspension={suspension}
      variant={shown ? 'banner' : 'hero'}
      onResume={() => resumeReminder(store, reminder.id)}
    />
  );

  if (!shown) {
    return (
      suspensionNotice ?? (
        <HeroCard
          testID="detail-hero"
          overline={t('detail.hero.noDatesOverline')}
          title={t('detail.hero.noDates')}
          detail={t('detail.hero.noDatesMessage')}
          actions={<HeroButton icon="pencil" label={t('common.actions.edit')} onPress={onEdit} />}
        />
      )
    );
  }
  const hasNext = next.length > 0 || reminder.unresolvedMissedIds.length > 0;
  return (
    <>
      {canMove(reminder, shown) ? (
        <PendingHero occurrence={shown} onFinish={onFinish} onSnooze={onSnooze} />
      ) : (
        <FinishedHero
          occurrence={shown}
          onCorrect={() => onCorrect(shown.id)}
          onShowNext={hasNext ? onShowNext : undefined}
        />
      )}
      {suspensionNotice}
    </>
  );
}
