import { createHttpApi, requireHttps } from './api/createHttpApi';
import { createUnavailableBilling } from './billing/unavailableBilling';
import { createNativeConnectivity } from './connectivity/nativeConnectivity';
import { createNativeDevice } from './device/nativeDevice';
import { createNativeDocumentPicker } from './documents/createNativeDocumentPicker';
import { createNativeTextExtractor } from './documents/createNativeTextExtractor';
import { createNativeFiles } from './files/nativeFiles';
import { createNativeHaptics } from './haptics/nativeHaptics';
import { createNativeLinks } from './links/nativeLinks';
import { createNativeNotifier } from './notifier/nativeNotifier';
import type { Services } from './Services';
import { createNativeSnapshotFile } from './snapshot/nativeSnapshotFile';
import { createMmkvStorage } from './storage/mmkvStorage';
import { createNativeTokenStore } from './tokenStore/nativeTokenStore';

export function createNativeServices(): Services {
  return {
    storage: createMmkvStorage(),
    snapshotFile: createNativeSnapshotFile(),
    notifier: createNativeNotifier(),
    device: createNativeDevice(),
    haptics: createNativeHaptics(),
    links: createNativeLinks(),
    files: createNativeFiles(),
    billing: createUnavailableBilling(),
    api: createHttpApi({ baseUrl: requireHttps(process.env.EXPO_PUBLIC_API_URL) }),
    tokenStore: createNativeTokenStore(),
    connectivity: createNativeConnectivity(),
    documentPicker: createNativeDocumentPicker(),
    textExtractor: createNativeTextExtractor(),
  };
}
