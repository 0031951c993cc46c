import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { GridTile } from '../../components/GridTile';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { HubBriefingHero } from '../../components/premium/HubBriefingHero';
import { LockedBriefingHero } from '../../components/premium/LockedBriefingHero';
import { useTileSummaries } from '../../components/premium/useTileSummaries';
import { TabScreen } from '../../components/TabScreen';
import { TileGrid } from '../../components/TileGrid';
import { RADIUS } from '../../constants/tokens';
import { getFeatureAccess, type PremiumFeature } from '../../domain/premium/access';
import { useIsAiVisible } from '../../hooks/useIsAiVisible';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useAppState } from '../../hooks/useStore';
import { useSubscriptionSummary } from '../../hooks/useSubscriptionSummary';

const FEATURE_ROUTES = {
  briefing: 'Briefing',
  expenses: 'Expenses',
  shopping: 'ShoppingLists',
  trips: 'Trips',
  procedures: 'Procedures',
  scan: 'Scan',
} as const satisfies Record<PremiumFeature, string>;

const TILES = [
  { feature: 'expenses', icon: 'wallet' },
  { feature: 'shopping', icon: 'basket' },
  { feature: 'trips', icon: 'bag-suitcase' },
  { feature: 'procedures', icon: 'clipboard-list' },
] as const;

export function PremiumHubScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, requirePremium } = usePremiumAccess();
  const subscriptionSummary = useSubscriptionSummary();
  const tileSummaries = useTileSummaries();
  const isAiVisible = useIsAiVisible();
  const data = useAppState((state) => state.data);
  const isScanLocked = getFeatureAccess('scan', status, data) === 'locked';

  function openFeature(feature: PremiumFeature): void {
    const navigateToFeature = (): void => navigation.navigate(FEATURE_ROUTES[feature]);
    if (getFeatureAccess(feature, status, data) === 'locked') requirePremium(navigateToFeature);
    else navigateToFeature();
  }

  return (
    <TabScreen
      overline={subscriptionSummary}
      title={t('premium.title')}
      actions={
        <IconButton
          variant="outlined"
          icon="cog"
          label={t('premium.hub.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {status === 'active' ? (
        <HubBriefingHero onPress={() => openFeature('briefing')} />
      ) : (
        <LockedBriefingHero
          status={status}
          onOpenBriefing={() => openFeature('briefing')}
          onSubscribe={() => navigation.navigate('Paywall')}
        />
      )}
      <TileGrid>
        {TILES.map(({ feature, icon }) => {
          const access = getFeatureAccess(feature, status, data);
          return (
            <GridTile
              key={feature}
              icon={icon}
              title={t(`premium.hub.${feature}.title`)}
              detail={tileSummaries[feature] ?? t(`premium.hub.${feature}.hint`)}
              badge={access === 'readOnly' ? { icon: 'eye', label: t('premium.readOnly.title') } : undefined}
              locked={access === 'locked'}
              onPress={() => openFeature(feature)}
            />
          );
        })}
      </TileGrid>
      {isAiVisible && (
        <Card padded={false} style={styles.scanCard}>
          <ListRow
            icon="line-scan"
            title={t('premium.hub.scan.title')}
            detail={t('premium.hub.scan.hint')}
            chevron={!isScanLocked}
            badge={isScanLocked ? { icon: 'lock', label: t('premium.title') } : undefined}
            onPress={() => openFeature('scan')}
          />
        </Card>
      )}
      {status !== 'active' && <Note message={t(`premium.hub.${status}Note`)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  scanCard: { borderRadius: RADIUS.hero },
});
