import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { isPremiumReminderType } from '../../domain/premium/access';
import type { Reminder } from '../../domain/records/reminder';
import { buildReminderDetail } from '../../domain/reminderDetail/buildReminderDetail';
import { toDraft } from '../../domain/reminders/reminderDrafts';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useOccurrenceContext } from '../../hooks/useStore';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { CorrectionSheet } from '../occurrences/CorrectionSheet';
import { TimeZonePrompt } from '../radar/TimeZonePrompt';
import { Section } from '../Section';
import { StackScreen } from '../StackScreen';
import { CommercialSection } from './CommercialSection';
import { DetailHero } from './DetailHero';
import { HealthSection } from './HealthSection';
import { NextSection } from './NextSection';
import { OccurrenceChecklist } from './OccurrenceChecklist';
import { RecentHistorySection } from './RecentHistorySection';
import { ReminderHeading } from './ReminderHeading';
import { ReminderSheets, type ReminderSheetName } from './ReminderSheets';
import { ScheduleSection } from './ScheduleSection';

interface Props {
  reminder: Reminder;
  selectedId: string | undefined;
  onSelect: (occurrenceId: string | undefined) => void;
  onDelete: () => void;
}

export function ReminderDetailView({ reminder, selectedId, onSelect, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useOccurrenceActions();
  const { requirePremium } = usePremiumAccess();
  const context = useOccurrenceContext();
  const detail = useMemo(() => buildReminderDetail(reminder, selectedId, context), [reminder, selectedId, context]);
  const [openSheet, setOpenSheet] = useState<ReminderSheetName | null>(null);
  const [correctedId, setCorrectedId] = useState<string | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { shown } = detail;
  const { unresolvedMissedIds } = reminder;

  function openEditor(params: ReactNavigation.RootParamList['Editor']): void {
    const navigate = (): void => navigation.navigate('Editor', params);
    if (isPremiumReminderType(reminder.type)) requirePremium(navigate);
    else navigate();
  }

  function finishShown(state: 'done' | 'skipped'): void {
    if (!shown) return;
    // The hero stays on this occurrence and shows the result.
    onSelect(shown.id);
    actions.finish(shown, state);
  }

  function showOccurrence(occurrenceId: string): void {
    onSelect(occurrenceId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const editReminder = (): void => openEditor({ reminderId: reminder.id });

  return (
    <>
      <StackScreen
        testID="detail-screen"
        scrollRef={scrollRef}
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton icon="pencil" label={t('common.actions.edit')} onPress={editReminder} />
            <IconButton icon="dots-vertical" label={t('common.actions.more')} onPress={() => setOpenSheet('menu')} />
          </>
        }
      >
        <ReminderHeading reminder={reminder} />
        <DetailHero
          reminder={reminder}
          detail={detail}
          onFinish={finishShown}
          onSnooze={() => setOpenSheet('snooze')}
          onCorrect={setCorrectedId}
          onShowNext={() => onSelect(unresolvedMissedIds[0] ?? detail.next[0]?.id)}
          onEdit={editReminder}
        />
        <TimeZonePrompt reminderId={reminder.id} />
        {unresolvedMissedIds.some((id) => id !== shown?.id) && (
          <Banner
            tone="error"
            icon="close-circle"
            title={t('detail.missed.title', { count: unresolvedMissedIds.length })}
            message={t('detail.missed.message', { count: unresolvedMissedIds.length })}
            actions={[{ label: t('detail.missed.review'), onPress: () => setOpenSheet('missed') }]}
          />
        )}
        {reminder.type === 'health' && <HealthSection health={reminder.health} />}
        <OccurrenceChecklist reminder={reminder} occurrence={shown} />
        {reminder.notes && (
          <Section title={t('detail.notes')}>
            <Card>
              <AppText selectable>{reminder.notes}</AppText>
            </Card>
          </Section>
        )}
        <NextSection detail={detail} onSelect={showOccurrence} />
        <CommercialSection reminder={reminder} />
        <ScheduleSection reminder={reminder} />
        <RecentHistorySection
          occurrences={detail.recent}
          onCorrect={setCorrectedId}
          onSeeAll={() => navigation.navigate('History', { reminderId: reminder.id })}
        />
      </StackScreen>
      <ReminderSheets
        reminder={reminder}
        detail={detail}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
        onSelect={onSelect}
        onSkip={() => finishShown('skipped')}
        onDuplicate={() => openEditor({ draft: toDraft(reminder) })}
        onDelete={onDelete}
      />
      <CorrectionSheet occurrenceId={correctedId} onClose={() => setCorrectedId(null)} showsReminderLink={false} />
    </>
  );
}
