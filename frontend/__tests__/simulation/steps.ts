import type { FakeServices } from '../../dev/createFakeServices';
import { canMove, findMoveError } from '../../domain/occurrences/moveOccurrence';
import { isFinished, type Occurrence } from '../../domain/occurrences/Occurrence';
import { createOccurrenceId } from '../../domain/occurrences/occurrenceIds';
import { buildRadar } from '../../domain/radar/buildRadar';
import { FINISHED_STATES } from '../../domain/records/historyRow';
import type { Reminder, ReminderDraft } from '../../domain/records/reminder';
import { toDraft } from '../../domain/reminders/reminderDrafts';
import { addDays, HOUR_MS, MINUTE_MS } from '../../domain/time/dates';
import { toInstant, toLocalDate, toLocalDateTime } from '../../domain/time/timeZones';
import type { AppStore } from '../../store/AppStore';
import { deleteReminders, purgeDeletedReminders, undoDeletion } from '../../store/deletionActions';
import { exportBackup } from '../../store/exportActions';
import { handleNotificationAction, sendTestAlert } from '../../store/notificationActions';
import * as occurrenceActions from '../../store/occurrenceActions';
import * as reminderActions from '../../store/reminderActions';
import { swapReplacedData, pickBackup, restoreBackup } from '../../store/restoreActions';
import { resumeStore, runMaintenance } from '../../store/startStore';
import type { Random } from '../support/seededRandom';
import { pickAlerts, pickDraft, pickSchedule, pickTimes, TIME_ZONES, TIMES } from './randomDrafts';

const MAX_REMINDER_COUNT = 10;

/** Something that the user does. Its optional fields tell the invariants what it may change. */
export interface Step {
  description: string;
  run(): unknown;
  /** Their History rows may change, or they may be moved. */
  occurrenceIds?: string[];
  /** The new ID of the moved occurrence. */
  movedToId?: string;
  /** Its schedule changes. */
  rescheduledReminderId?: string;
  deletedReminderId?: string;
  movesClockBack?: boolean;
  changesTimeZone?: boolean;
  replacesAllData?: boolean;
}

export interface StepContext {
  random: Random;
  store: AppStore;
  services: FakeServices;
}

/** Returns undefined when the step does not apply to the present state. */
type StepFactory = (context: StepContext) => Step | undefined;

function getToday(store: AppStore): string {
  return toLocalDate(store.getState().now, store.getState().timeZone);
}

function createReminderStepFactory(
  createStep: (context: StepContext, reminder: Reminder) => Step | undefined,
): StepFactory {
  return (context) => {
    const reminder = context.random.pickElement(Object.values(context.store.getState().data.reminders));
    return reminder && createStep(context, reminder);
  };
}

function createOccurrenceStepFactory(
  createStep: (context: StepContext, occurrence: Occurrence) => Step | undefined,
): StepFactory {
  return (context) => {
    const state = context.store.getState();
    const { overdue, today, upcoming } = buildRadar(state.data.reminders, state);
    const occurrence = context.random.pickElement([...overdue, ...today, ...upcoming.slice(0, 3)]);
    const step = occurrence && createStep(context, occurrence);
    return step && { occurrenceIds: [occurrence.id], ...step, description: `${step.description} ${occurrence.id}` };
  };
}

const addReminder: StepFactory = ({ random, store }) => {
  if (Object.keys(store.getState().data.reminders).length >= MAX_REMINDER_COUNT) return undefined;
  const draft = pickDraft(random, getToday(store), store.getState().timeZone);
  return { description: `add ${JSON.stringify(draft)}`, run: () => reminderActions.addReminder(store, draft) };
};

const editReminder = createReminderStepFactory(({ random, store }, reminder) => {
  const scheduleEdits = [pickSchedule(random, getToday(store)), { times: pickTimes(random, reminder.recurrence) }];
  const fields: Partial<ReminderDraft> = random.pickElement([
    ...scheduleEdits,
    pickAlerts(random),
    { title: 'Renamed' },
  ]);
  return {
    description: `edit ${reminder.id} ${JSON.stringify(fields)}`,
    rescheduledReminderId: fields.times && reminder.id,
    run: () => reminderActions.updateReminder(store, reminder.id, { ...toDraft(reminder), ...fields }),
  };
});

const suspendOrResume = createReminderStepFactory(({ random, store }, { id, recurrence, pause, endedAt }) => {
  if (recurrence === 'none') return undefined;
  const untilDate = addDays(getToday(store), random.nextInteger(1, 20));
  const actions = {
    resume: () => reminderActions.resumeReminder(store, id),
    end: () => reminderActions.endReminder(store, id),
    pause: () => reminderActions.pauseReminder(store, id),
    pauseUntil: () => reminderActions.pauseReminder(store, id, untilDate),
  };
  const name = pause || endedAt ? 'resume' : random.pickElement(['end', 'pause', 'pauseUntil', 'pauseUntil'] as const);
  return { description: `${name} ${id} ${untilDate}`, rescheduledReminderId: id, run: actions[name] };
});

const deleteReminder = createReminderStepFactory(({ random, store }, { id }) => {
  const isUndone = random.nextBoolean(0.3);
  return {
    description: `delete ${id}${isUndone ? ' and undo' : ''}`,
    deletedReminderId: id,
    run: () => deleteReminders(store, [id]) && (isUndone ? undoDeletion(store) : purgeDeletedReminders(store)),
  };
});

const finishOccurrence = createOccurrenceStepFactory(({ random, store }, occurrence) => {
  const state = random.pickElement(isFinished(occurrence) ? FINISHED_STATES : (['done', 'done', 'skipped'] as const));
  const isUndone = random.nextBoolean(0.2);
  return {
    description: `mark ${state}${isUndone ? ' and undo' : ''}`,
    run() {
      const undo = occurrenceActions.finishOccurrence(store, occurrence.id, state);
      if (isUndone) undo?.();
    },
  };
});

const reopenOccurrence = createOccurrenceStepFactory(({ store }, { id }) => ({
  description: 'reopen',
  run: () => occurrenceActions.reopenOccurrence(store, id),
}));

const snoozeOccurrence = createOccurrenceStepFactory(({ random, store }, { id }) => ({
  description: 'snooze',
  run: () => occurrenceActions.snoozeOccurrence(store, id, random.pickElement([5, 60, 600])),
}));

const moveOccurrence = createOccurrenceStepFactory(({ random, store }, occurrence) => {
  const state = store.getState();
  const reminder = state.data.reminders[occurrence.reminderId]!;
  const target = { date: addDays(getToday(store), random.nextInteger(0, 3)), time: random.pickElement(TIMES) };
  if (!canMove(reminder, occurrence) || findMoveError(reminder, target, state)) return undefined;
  return {
    description: `move to ${target.date} ${target.time}`,
    movedToId: createOccurrenceId(reminder.id, toLocalDateTime(toInstant(target, state.timeZone), reminder.timezone)),
    run: () => occurrenceActions.moveOccurrence(store, occurrence.id, target),
  };
});

const resolveMissed = createReminderStepFactory(({ store }, { id, unresolvedMissedIds }) => ({
  description: `resolve the missed occurrences of ${id}`,
  occurrenceIds: unresolvedMissedIds,
  run: () => occurrenceActions.resolveMissedOccurrences(store, id, 'done'),
}));

/** Also taps alerts that were handled long ago, and delivers some taps twice. */
export const tapAlert: StepFactory = ({ random, store, services }) => {
  const { displayed, deliveryLog } = services.notifier.getState();
  const alert = random.pickElement(random.nextBoolean(0.8) ? displayed.slice(-3) : deliveryLog.slice(-50));
  if (!alert) return undefined;
  const type = random.pickElement(['done', 'done', 'snooze', 'snooze', 'open'] as const);
  const action = { type, notificationId: alert.id, occurrenceId: alert.occurrenceId };
  const actions = random.nextBoolean(0.3) ? [action, action] : [action];
  return {
    description: `tap ${type} ${actions.length} time(s) on ${alert.id}`,
    occurrenceIds: alert.occurrenceId ? [alert.occurrenceId] : [],
    run: () => Promise.all(actions.map((delivered) => handleNotificationAction(store, delivered))),
  };
};

const changeTimeZone: StepFactory = ({ random, store, services }) => {
  const timeZone = random.pickElement(TIME_ZONES);
  return {
    description: `travel to ${timeZone}`,
    changesTimeZone: true,
    run() {
      services.device.setTimeZone(timeZone);
      return resumeStore(store);
    },
  };
};

const answerTimeZonePrompt: StepFactory = ({ random, store }) => {
  const answer = random.pickElement(['followDevice', 'followDevice', 'keepInstants'] as const);
  return { description: answer, changesTimeZone: true, run: () => reminderActions.answerTimeZonePrompt(store, answer) };
};

const moveClockBack: StepFactory = ({ random, store, services }) => {
  const durationMs = random.pickElement([MINUTE_MS, HOUR_MS, 30 * HOUR_MS, 100 * HOUR_MS]);
  return {
    description: `move the clock back by ${durationMs} ms`,
    movesClockBack: true,
    run() {
      services.device.advanceClock(-durationMs);
      return resumeStore(store);
    },
  };
};

const restoreExport: StepFactory = ({ random, store, services }) => {
  const file = random.pickElement(services.files.getState().sharedFiles.slice(-2));
  if (!file) return undefined;
  return {
    description: `restore ${file.name}`,
    replacesAllData: true,
    async run() {
      services.files.queuePick(file);
      const result = await pickBackup(store);
      if (result.status !== 'valid') throw new Error(`The app's own export ${file.name} is ${result.status}`);
      await restoreBackup(store, result.backup);
    },
  };
};

const swapData: StepFactory = ({ store }) =>
  store.getState().replacedDataAt === null
    ? undefined
    : { description: 'swap in the replaced data', replacesAllData: true, run: () => swapReplacedData(store) };

const WEIGHTED_FACTORIES: [number, StepFactory][] = [
  [10, addReminder],
  [12, editReminder],
  [6, suspendOrResume],
  [4, deleteReminder],
  [20, finishOccurrence],
  [4, reopenOccurrence],
  [6, snoozeOccurrence],
  [10, moveOccurrence],
  [4, resolveMissed],
  [10, tapAlert],
  [3, changeTimeZone],
  [3, answerTimeZonePrompt],
  [2, moveClockBack],
  [1, restoreExport],
  [1, swapData],
  [2, ({ store }) => ({ description: 'export', run: () => exportBackup(store) })],
  [2, ({ store }) => ({ description: 'maintenance', run: () => runMaintenance(store) })],
  [1, ({ store }) => ({ description: 'test alert', run: () => sendTestAlert(store) })],
];
const FACTORIES = WEIGHTED_FACTORIES.flatMap(([weight, factory]) => Array<StepFactory>(weight).fill(factory));

export function pickStep(context: StepContext): Step {
  return context.random.pickElement(FACTORIES)(context) ?? pickStep(context);
}
