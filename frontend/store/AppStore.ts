import type { StoreApi } from 'zustand/vanilla';

import type { TripSuggestion } from '../domain/ai/proposals';
import type { HistoryReader } from '../domain/history/HistoryReader';
import type { AppData } from '../domain/records/appData';
import type { LocalState } from '../domain/records/localState';
import type { DeviceLocale } from '../services/device/Device';
import type { NotificationPermission } from '../services/notifier/Notifier';
import type { Services } from '../services/Services';
import type { Database } from './persistence/Database';

export type LoadStatus =
  | { type: 'loading' }
  | { type: 'ready' }
  | { type: 'unreadable'; cause: 'corrupt' | 'newerVersion'; hasSnapshot: boolean };

export interface AlertStatus {
  /** The time of the last scheduled alert, or null when none is scheduled. */
  scheduledThrough: number | null;
  hasUnscheduledAlerts: boolean;
  /** The system refused a request at the last refresh. */
  hasFailed: boolean;
}

/** The state is also an `OccurrenceContext`. */
export interface AppState {
  loadStatus: LoadStatus;
  data: AppData;
  local: LocalState;
  /** A new object after each change of History. */
  history: HistoryReader;
  /** Advances each minute, on return to the foreground and with each change. */
  now: number;
  timeZone: string;
  deviceLocale: DeviceLocale;
  /** Null until it is first read. */
  permission: NotificationPermission | null;
  alertStatus: AlertStatus;
  /** Grows with each failed write, which the app then reports. */
  writeFailureCount: number;
  hasSnapshotFailed: boolean;
  /** When a restore replaced the data that can still be brought back, or null. */
  replacedDataAt: number | null;
  /** The occurrence of a tapped alert, until the app has shown it. */
  openedOccurrenceId: string | null;
  /** The AI suggestions that the user has not dismissed, by trip ID. They are never stored. */
  tripSuggestions: Record<string, TripSuggestion[]>;
}

/** Mutable bookkeeping that no screen renders. */
export interface StoreRuntime {
  /** Null until a load succeeds. */
  database: Database | null;
  /** The serialized requests that this process has submitted, by notification ID. */
  submittedRequests: Map<string, string>;
  /** The language in which the notifier's labels are registered. */
  notifierLanguage: string | null;
  nextAlertAt: number | null;
  lastNotificationRefresh: Promise<void>;
  hasQueuedNotificationRefresh: boolean;
  /** Settles when the restores, exports, snapshots and purges started so far have ended. */
  lastExclusiveTask: Promise<unknown>;
}

/** Actions are plain functions that take the store first. They need no React, so Android can run them headless. */
export interface AppStore extends StoreApi<AppState> {
  readonly services: Services;
  readonly runtime: StoreRuntime;
}
