import type { NotificationPermission } from '../services/notifier/Notifier';
import type { Services } from '../services/Services';
import { createFakeDocuments, type FakeDocuments } from './documents/fakeDocuments';
import { createFakeApi, type FakeApi } from './fakeApi';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from './fakeDevice';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeSnapshotFile, type FakeSnapshotFile } from './fakeSnapshotFile';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeTokenStore, type FakeTokenStore } from './fakeTokenStore';

export interface FakeServices extends Services {
  storage: FakeStorage;
  snapshotFile: FakeSnapshotFile;
  notifier: FakeNotifier;
  device: FakeDevice;
  haptics: FakeHaptics;
  links: FakeLinks;
  files: FakeFiles;
  billing: FakeBilling;
  api: FakeApi;
  tokenStore: FakeTokenStore;
  connectivity: FakeConnectivity;
  /** Drives `documentPicker` and `textExtractor`. */
  documents: FakeDocuments;
}

/** State found in `backing` takes precedence over the other options. */
export interface FakeServicesOptions extends FakeDeviceOptions {
  /** Defaults to `undetermined`. */
  permission?: NotificationPermission;
  /** The address of a real server. Without it, the in-memory one answers. */
  serverUrl?: string;
}

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const { backing, permission, serverUrl } = options;
  const device = createFakeDevice(options);
  const documents = createFakeDocuments();
  return {
    storage: createFakeStorage({ backing }),
    snapshotFile: createFakeSnapshotFile({ backing }),
    notifier: createFakeNotifier({ device, backing, permission }),
    device,
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    files: createFakeFiles(device.getNow),
    billing: createFakeBilling({ device, backing }),
    api: createFakeApi({ device, backing, serverUrl }),
    tokenStore: createFakeTokenStore({ backing }),
    connectivity: createFakeConnectivity({ backing }),
    documents,
    documentPicker: documents.documentPicker,
    textExtractor: documents.textExtractor,
  };
}
