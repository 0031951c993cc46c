import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemLinks } from './SystemLinks';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function createNativeLinks(): SystemLinks {
  return {
    openAppSettings: () => openSettings(),
    async openSubscriptionSettings() {
      await openURL(SUBSCRIPTIONS_URL);
    },
  };
}
