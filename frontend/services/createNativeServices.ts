import { createUnavailableBilling } from './billing/unavailableBilling';
import { createNativeDevice } from './device/nativeDevice';
import { createNativeFiles } from './files/nativeFiles';
import { createNativeHaptics } from './haptics/nativeHaptics';
import { createNativeLinks } from './links/nativeLinks';
import { createNativeNotifier } from './notifier/nativeNotifier';
import type { Services } from './Services';
import { createNativeSnapshotFile } from './snapshot/nativeSnapshotFile';
import { createMmkvStorage } from './storage/mmkvStorage';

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
  };
}
