import { createFakeServices, type FakeServices, type FakeServicesOptions } from '../../dev/createFakeServices';
import { listReminderRowsFrom } from '../../domain/history/reminderHistory';
import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { createOccurrenceId } from '../../domain/occurrences/occurrenceIds';
import { buildRadar } from '../../domain/radar/buildRadar';
import type { HistoryRow } from '../../domain/records/historyRow';
import type { Reminder, ReminderDraft } from '../../domain/records/reminder';
import { toDraft } from '../../domain/reminders/reminderDrafts';
import type { NotificationAction } from '../../services/notifier/Notifier';
import type { AppStore } from '../../store/AppStore';
import { createAppStore } from '../../store/createAppStore';
import { handleNotificationAction } from '../../store/notificationActions';
import { addReminder, updateReminder } from '../../store/reminderActions';
import { launchStore, resumeStore } from '../../store/startStore';
import { buildDraft, formatDateTime, formatInstant, parseDateTime, parseInstant } from './builders';

export interface TestStoreOptions extends Omit<FakeServicesOptions, 'now'> {
  /** Defaults to 07:00. */
  now?: string;
}

/** Returns the ID of the occurrence at `dateTime`, which `parseDateTime` reads. */
export function getOccurrenceId(reminderId: string, dateTime: string): string {
  return createOccurrenceId(reminderId, parseDateTime(dateTime));
}

/** The real store on the fakes. Times are `YYYY-MM-DD HH:mm`, or `HH:mm` on `TODAY`, in the device's zone. */
export class TestStore {
  /** Replaced by `restart`. */
  store: AppStore;

  constructor(readonly services: FakeServices) {
    this.store = createAppStore(services);
  }

  /** Waits for the notification refresh that the last action started. */
  waitForRefresh(): Promise<void> {
    return this.store.runtime.lastNotificationRefresh;
  }

  /** Moves the clock without running the app, so alerts are delivered and nothing else happens. */
  async setClock(dateTime: string): Promise<void> {
    await this.waitForRefresh();
    this.services.device.setNow(parseInstant(dateTime, this.services.device.getTimeZone()));
  }

  /** Moves the clock, then brings the app to the foreground. */
  async resumeAt(dateTime: string): Promise<void> {
    await this.setClock(dateTime);
    await resumeStore(this.store);
  }

  /** Changes the device's zone, then brings the app to the foreground. */
  async travelTo(timeZone: string): Promise<void> {
    this.services.device.setTimeZone(timeZone);
    await resumeStore(this.store);
  }

  /** Launches a new store on the same fakes, after clearing their storage faults. */
  async restart(): Promise<void> {
    await this.waitForRefresh();
    this.services.storage.clearFaults();
    this.store = createAppStore(this.services);
    await launchStore(this.store);
  }

  /** Returns the new reminder's ID. See `buildDraft` for the defaults. */
  addReminder(fields?: Partial<ReminderDraft>): string {
    const reminderId = addReminder(this.store, buildDraft(fields));
    if (reminderId === null) throw new Error(`addReminder refused the fields ${JSON.stringify(fields)}`);
    return reminderId;
  }

  editReminder(reminderId: string, fields: Partial<ReminderDraft>): boolean {
    return updateReminder(this.store, reminderId, { ...toDraft(this.getReminder(reminderId)), ...fields });
  }

  getReminder(reminderId: string): Reminder {
    const reminder = this.store.getState().data.reminders[reminderId];
    if (!reminder) throw new Error(`The store has no reminder with the ID ${reminderId}`);
    return reminder;
  }

  /** Lists the reminder's History, oldest first. */
  listRows(reminderId: string): HistoryRow[] {
    return listReminderRowsFrom(this.store.getState().history, reminderId, '');
  }

  /** Returns lines such as `09:00 done`. */
  describeHistory(reminderId: string): string[] {
    return this.listRows(reminderId).map((row) => `${formatDateTime(row)} ${row.state}`);
  }

  /** Returns Radar's groups as lines such as `2027-03-11 09:00 upcoming`. */
  describeRadar(): Record<'overdue' | 'today' | 'upcoming', string[]> {
    const state = this.store.getState();
    const { overdue, today, upcoming } = buildRadar(state.data.reminders, state);
    const describe = ({ localDate, localTime, status }: Occurrence): string =>
      `${formatDateTime({ date: localDate, time: localTime })} ${status}`;
    return { overdue: overdue.map(describe), today: today.map(describe), upcoming: upcoming.map(describe) };
  }

  /** Lists the times of the pending notifications that belong to an occurrence, soonest first. */
  async listPendingTimes(): Promise<string[]> {
    await this.waitForRefresh();
    const alerts = this.services.notifier.getState().pending.filter(({ occurrenceId }) => occurrenceId);
    return alerts.map(({ fireAt }) => formatInstant(fireAt, this.services.device.getTimeZone()));
  }

  listDeliveredTimes(): string[] {
    const { deliveryLog } = this.services.notifier.getState();
    return deliveryLog.map(({ deliveredAt }) => formatInstant(deliveredAt, this.services.device.getTimeZone()));
  }

  /** Taps an action of the notification that was delivered last. */
  async tapLastAlert(type: NotificationAction['type']): Promise<void> {
    const alert = this.services.notifier.getState().deliveryLog.at(-1);
    if (!alert) throw new Error('tapLastAlert needs a delivered notification');
    await handleNotificationAction(this.store, { type, notificationId: alert.id, occurrenceId: alert.occurrenceId });
  }
}

/** Launches a fresh install, by default in Paris with the notification permission granted. */
export async function launchTestStore({ now = '07:00', ...options }: TestStoreOptions = {}): Promise<TestStore> {
  const services = createFakeServices({ permission: 'granted', ...options, now: parseInstant(now, options.timeZone) });
  const testStore = new TestStore(services);
  await testStore.restart();
  return testStore;
}
