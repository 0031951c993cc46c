import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BriefingList } from '../../components/briefing/BriefingList';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import type { RootScreenProps } from '../navigation/routes';

export function BriefingScreen({ navigation }: RootScreenProps<'Briefing'>): ReactElement {
  const { t } = useTranslation();
  const { status } = usePremiumAccess();
  return (
    <StackScreen title={t('briefing.title')} onBack={navigation.goBack} scrollable={status !== 'active'}>
      {status === 'active' ? (
        <BriefingList />
      ) : (
        <EmptyState
          icon="lock"
          ringIcons={['calendar-week', 'wallet', 'autorenew', 'bell']}
          title={t('briefing.locked.title')}
          message={t('briefing.locked.message')}
          action={{ label: t(`premium.subscribe.${status}`), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
    </StackScreen>
  );
}
