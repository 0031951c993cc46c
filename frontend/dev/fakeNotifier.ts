import type {
  NotificationAction,
  NotificationPermission,
  NotificationRequest,
  Notifier,
  NotifierLabels,
} from '../services/notifier/Notifier';
import type { FakeDevice } from './fakeDevice';
import { createEmitter, createObservableState, type BackingStorage, type Observable } from './observableState';

/** iOS silently discards the pending requests beyond the soonest 64. */
const IOS_PENDING_LIMIT = 64;

/** `fireAt` is the next fire time, in epoch milliseconds, for both trigger types. */
export type PendingNotification = NotificationRequest & { fireAt: number };
export type DeliveredNotification = NotificationRequest & { deliveredAt: number };

export type NotifierCall =
  | { method: 'configure' | 'requestPermission' | 'cancelAll' }
  | { method: 'schedule' | 'cancel' | 'dismiss'; id: string };

export interface FakeNotifierState {
  permission: NotificationPermission;
  /** The user's answer to the next system prompt. */
  promptAnswer: NotificationPermission;
  schedulingFails: boolean;
  dropsAlertsWhenUnused: boolean;
  labels: NotifierLabels | null;
  /** Sorted by `fireAt`. */
  pending: PendingNotification[];
  displayed: DeliveredNotification[];
  /** Every notification that was shown, oldest first. */
  deliveryLog: DeliveredNotification[];
  /** The requests that were discarded because of the iOS limit. */
  droppedIds: string[];
}

export interface FakeNotifierOptions {
  device: Pick<FakeDevice, 'getNow' | 'subscribe'>;
  backing?: BackingStorage;
  /** Defaults to `undetermined`. */
  permission?: NotificationPermission;
}

export interface FakeNotifier extends Notifier, Observable<FakeNotifierState> {
  /** The calls that change state, oldest first. */
  getCalls(): NotifierCall[];
  clearCalls(): void;
  setPermission(permission: NotificationPermission): void;
  setPromptAnswer(promptAnswer: NotificationPermission): void;
  setSchedulingFails(schedulingFails: boolean): void;
  setDropsAlertsWhenUnused(dropsAlertsWhenUnused: boolean): void;
  /** Runs on every change of the fake device. With a running clock, also call it periodically. */
  deliverDueNotifications(): void;
  /** Taps an action of a displayed or pending notification. As on Android, only `open` dismisses it. */
  tapNotification(id: string, type: NotificationAction['type']): void;
}

function omitId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function insertPending(pending: PendingNotification[], added: PendingNotification): PendingNotification[] {
  return [...omitId(pending, added.id), added].sort((first, second) => first.fireAt - second.fireAt);
}

export function createFakeNotifier({
  device,
  backing,
  permission = 'undetermined',
}: FakeNotifierOptions): FakeNotifier {
  const { getState, subscribe, update } = createObservableState<FakeNotifierState>(
    {
      permission,
      promptAnswer: 'granted',
      schedulingFails: false,
      dropsAlertsWhenUnused: false,
      labels: null,
      pending: [],
      displayed: [],
      deliveryLog: [],
      droppedIds: [],
    },
    { backing, key: 'aviso.dev.notifier' },
  );
  const actionEmitter = createEmitter<NotificationAction>();
  let heldActions: NotificationAction[] = [];
  let calls: NotifierCall[] = [];

  function fireNotification({ fireAt, ...request }: PendingNotification): void {
    const { pending, displayed, deliveryLog } = getState();
    const delivered = { ...request, deliveredAt: fireAt };
    update({
      pending:
        request.trigger.type === 'repeating'
          ? insertPending(pending, { ...request, fireAt: fireAt + request.trigger.periodSeconds * 1000 })
          : omitId(pending, request.id),
      ...(getState().permission === 'granted' && {
        displayed: [...omitId(displayed, request.id), delivered],
        deliveryLog: [...deliveryLog, delivered],
      }),
    });
  }

  function deliverDueNotifications(): void {
    const now = device.getNow();
    for (let next = getState().pending[0]; next && next.fireAt <= now; next = getState().pending[0]) {
      fireNotification(next);
    }
  }

  /** Without a subscriber, `action` is held for the first one, like the action that launches the app. */
  function emitAction(action: NotificationAction): void {
    if (actionEmitter.hasListeners()) actionEmitter.emit(action);
    else heldActions.push(action);
  }

  device.subscribe(deliverDueNotifications);

  return {
    get dropsAlertsWhenUnused() {
      return getState().dropsAlertsWhenUnused;
    },
    async configure(labels) {
      calls.push({ method: 'configure' });
      update({ labels });
    },
    getPermission: async () => getState().permission,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if (getState().permission === 'undetermined') update({ permission: getState().promptAnswer });
      return getState().permission;
    },
    async schedule(request) {
      calls.push({ method: 'schedule', id: request.id });
      if (getState().schedulingFails) throw new Error(`Injected failure to schedule notification ${request.id}`);
      deliverDueNotifications();
      const { trigger } = request;
      const now = device.getNow();
      const fireAt = trigger.type === 'date' ? Math.max(trigger.fireAt, now) : now + trigger.periodSeconds * 1000;
      const pending = insertPending(getState().pending, { ...request, fireAt });
      update({
        pending: pending.slice(0, IOS_PENDING_LIMIT),
        droppedIds: [...getState().droppedIds, ...pending.slice(IOS_PENDING_LIMIT).map(({ id }) => id)],
      });
      deliverDueNotifications();
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      deliverDueNotifications();
      update({ pending: omitId(getState().pending, id) });
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      deliverDueNotifications();
      update({ pending: [] });
    },
    async listScheduledIds() {
      deliverDueNotifications();
      return getState().pending.map(({ id }) => id);
    },
    async listDisplayedIds() {
      deliverDueNotifications();
      return getState().displayed.map(({ id }) => id);
    },
    async dismiss(id) {
      calls.push({ method: 'dismiss', id });
      update({ displayed: omitId(getState().displayed, id) });
    },
    subscribeToActions(listener) {
      const unsubscribe = actionEmitter.subscribe(listener);
      const launchActions = heldActions;
      heldActions = [];
      launchActions.forEach((action) => listener(action));
      return unsubscribe;
    },
    getState,
    subscribe,
    getCalls: () => [...calls],
    clearCalls() {
      calls = [];
    },
    setPermission: (nextPermission) => update({ permission: nextPermission }),
    setPromptAnswer: (promptAnswer) => update({ promptAnswer }),
    setSchedulingFails: (schedulingFails) => update({ schedulingFails }),
    setDropsAlertsWhenUnused: (dropsAlertsWhenUnused) => update({ dropsAlertsWhenUnused }),
    deliverDueNotifications,
    tapNotification(id, type) {
      const { displayed, pending } = getState();
      const notification = [...displayed, ...pending].find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No displayed or pending notification has the ID ${id}`);
      if (type === 'open') update({ displayed: omitId(displayed, id) });
      emitAction({ type, notificationId: id, occurrenceId: notification.occurrenceId });
    },
  };
}
