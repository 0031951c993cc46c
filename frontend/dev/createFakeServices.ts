import type { NotificationPermission } from '../services/notifier/Notifier';
import type { Services } from '../services/Services';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from './fakeDevice';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeSnapshotFile, type FakeSnapshotFile } from './fakeSnapshotFile';
import { createFakeStorage, type FakeStorage } from './fakeStorage';

export interface FakeServices extends Services {
  storage: FakeStorage;
  snapshotFile: FakeSnapshotFile;
  notifier: FakeNotifier;
  device: FakeDevice;
  haptics: FakeHaptics;
  links: FakeLinks;
  files: FakeFiles;
  billing: FakeBilling;
}

/** State found in `backing` takes precedence over the other options. */
export interface FakeServicesOptions extends FakeDeviceOptions {
  /** Defaults to `undetermined`. */
  permission?: NotificationPermission;
}

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const { backing, permission } = options;
  const device = createFakeDevice(options);
  return {
    storage: createFakeStorage({ backing }),
    snapshotFile: createFakeSnapshotFile({ backing }),
    notifier: createFakeNotifier({ device, backing, permission }),
    device,
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    files: createFakeFiles(device.getNow),
    billing: createFakeBilling({ device, backing }),
  };
}
