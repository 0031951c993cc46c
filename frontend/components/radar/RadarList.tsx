import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { createRadarBuilder } from '../../domain/radar/createRadarBuilder';
import { getHeroView } from '../../domain/radar/getHeroView';
import { useFormat } from '../../hooks/useFormat';
import { useAppState, useOccurrenceContext } from '../../hooks/useStore';
import { Button } from '../Button';
import { GroupedRow } from '../GroupedRow';
import { AlertFailureBanner } from '../notifications/AlertFailureBanner';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { MissedSheet } from '../occurrences/MissedSheet';
import { OccurrenceRow } from '../occurrences/OccurrenceRow';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { ExportSuggestion } from './ExportSuggestion';
import { MissedRow } from './MissedRow';
import { PausedSection } from './PausedSection';
import { EmptyWeek } from './EmptyWeek';
import { RadarHero } from './RadarHero';
import { listRadarItems, type RadarItem } from './radarItems';
import { TimeZonePrompt } from './TimeZonePrompt';

function getItemKey(item: RadarItem): string {
  return item.key;
}

export function RadarList(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, today } = useFormat();
  const reminders = useAppState((state) => state.data.reminders);
  const context = useOccurrenceContext();
  const [missedReminderId, setMissedReminderId] = useState<string | null>(null);
  const [showsWholeWeek, setShowsWholeWeek] = useState(false);
  const [buildRadar] = useState(createRadarBuilder);
  const listRef = useRef<FlashListRef<RadarItem>>(null);
  useScrollToTop(listRef);

  const { items, heroView } = useMemo(() => {
    const radar = buildRadar(reminders, context);
    return {
      items: listRadarItems(radar, reminders, today, showsWholeWeek),
      heroView: getHeroView(radar, reminders, context),
    };
  }, [buildRadar, reminders, context, today, showsWholeWeek]);

  function describeProgress(occurrences: Occurrence[]): string {
    const count = occurrences.filter(({ status }) => status === 'done').length;
    return t('radar.progress', { count, total: occurrences.length });
  }

  function renderItem({ item }: { item: RadarItem }): ReactElement {
    if (item.type === 'header') {
      const { group, occurrences } = item;
      const detail = group === 'today' ? describeProgress(occurrences) : formatNumber(occurrences.length);
      return <SectionHeader title={t(`radar.groups.${group}`)} detail={detail} />;
    }
    if (item.type === 'showMore') {
      const label = t('radar.showMoreDaily', { count: item.hiddenCount });
      return <Button variant="text" label={label} onPress={() => setShowsWholeWeek(true)} />;
    }
    return (
      <GroupedRow position={item.position}>
        {item.type === 'missed' ? (
          <MissedRow occurrence={item.occurrence} missedCount={item.missedCount} onResolve={setMissedReminderId} />
        ) : (
          <OccurrenceRow occurrence={item.occurrence} showsDate={item.showsDate} />
        )}
      </GroupedRow>
    );
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={items}
        animatesMoves
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListEmptyComponent={<EmptyWeek />}
        ListFooterComponent={<PausedSection />}
        ListHeaderComponent={
          <View style={styles.header}>
            <PermissionBanner />
            <AlertFailureBanner />
            <TimeZonePrompt />
            <RadarHero view={heroView} />
            <ExportSuggestion />
          </View>
        }
      />
      <MissedSheet reminderId={missedReminderId} onClose={() => setMissedReminderId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
