import type { Api } from './api/Api';
import type { Billing } from './billing/Billing';
import type { Connectivity } from './connectivity/Connectivity';
import type { Device } from './device/Device';
import type { DocumentPicker } from './documents/DocumentPicker';
import type { TextExtractor } from './documents/TextExtractor';
import type { Files } from './files/Files';
import type { Haptics } from './haptics/Haptics';
import type { SystemLinks } from './links/SystemLinks';
import type { Notifier } from './notifier/Notifier';
import type { SnapshotFile } from './snapshot/SnapshotFile';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TokenStore } from './tokenStore/TokenStore';

/** Everything outside the app's own code. An entry builds this object and hands it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  snapshotFile: SnapshotFile;
  notifier: Notifier;
  device: Device;
  haptics: Haptics;
  links: SystemLinks;
  files: Files;
  billing: Billing;
  api: Api;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  documentPicker: DocumentPicker;
  textExtractor: TextExtractor;
}
