import { createStore } from 'zustand/vanilla';

import { EMPTY_HISTORY } from '../domain/history/HistoryReader';
import { createEmptyData } from '../domain/records/appData';
import { resolveLanguage } from '../i18n/languages';
import type { Services } from '../services/Services';
import type { AppState, AppStore } from './AppStore';

/** Reads no storage; `loadStore` does. */
export function createAppStore(services: Services): AppStore {
  const { device } = services;
  const deviceLocale = device.getLocale();
  const store = createStore<AppState>(() => ({
    loadStatus: { type: 'loading' },
    data: createEmptyData(resolveLanguage(deviceLocale.languageCodes)),
    local: {},
    history: EMPTY_HISTORY,
    now: device.getNow(),
    timeZone: device.getTimeZone(),
    deviceLocale,
    permission: null,
    alertStatus: { scheduledThrough: null, hasUnscheduledAlerts: false, hasFailed: false },
    writeFailureCount: 0,
    hasSnapshotFailed: false,
    replacedDataAt: null,
    openedOccurrenceId: null,
    tripSuggestions: {},
  }));
  const runtime = {
    database: null,
    submittedRequests: new Map<string, string>(),
    notifierLanguage: null,
    nextAlertAt: null,
    lastNotificationRefresh: Promise.resolve(),
    hasQueuedNotificationRefresh: false,
    lastExclusiveTask: Promise.resolve(),
  };
  return { ...store, services, runtime };
}
