import assert from 'node:assert/strict';

import type { DeliveredNotification, FakeNotifierState } from '../../dev/fakeNotifier';
import { buildRadar, type Radar } from '../../domain/radar/buildRadar';
import type { HistoryRow } from '../../domain/records/historyRow';
import type { Reminder } from '../../domain/records/reminder';
import { DAY_MS, MINUTE_MS } from '../../domain/time/dates';
import type { AppState } from '../../store/AppStore';
import { readWallClock } from '../support/naiveCalendar';
import { findUnfinished, listExpectedAlerts, type ExpectedOccurrence, type Observation } from './oracle';
import type { Step } from './steps';

/** Covers the longest alert offset. */
const LOOKAHEAD_MS = 8 * DAY_MS;
/** Of the 60 requests, repeats take at most 15. */
const MIN_FIRST_ALERT_COUNT = 45;
const PROMPT_TEXT = 'Open Aviso to keep your alerts coming';

/** What one step did. */
export interface Transition {
  step: Step;
  before: Observation;
  after: Observation;
  wasKilled: boolean;
  delivered: DeliveredNotification[];
}

function isBill({ recurrence, type }: Reminder): boolean {
  return recurrence !== 'daily' && type !== 'health';
}

/** The occurrences before and after a step, over the same span. */
interface OccurrenceChange {
  previous: Map<string, ExpectedOccurrence>;
  current: Map<string, ExpectedOccurrence>;
}

function checkHistoryIsKept({ step, before, after }: Transition, { previous }: OccurrenceChange): void {
  for (const id of Object.keys(before.reminders)) {
    assert(after.reminders[id] || id === step.deletedReminderId, `Reminder ${id} was lost`);
  }
  for (const [id, row] of before.rows) {
    if (!after.reminders[row.reminderId] || step.occurrenceIds?.includes(id)) continue;
    const isPremature = (stored?: HistoryRow) => stored && !stored.actedAt && stored.dueAt > after.now - DAY_MS;
    const nextRow = after.rows.get(id);
    if (step.movesClockBack && isPremature(row)) assert(!isPremature(nextRow), `${id} is missed before its time`);
    else if (nextRow !== row) assert.deepEqual(nextRow, row, `History row ${id} changed`);
  }
  for (const [id, row] of after.rows) {
    if (before.rows.has(id) || step.occurrenceIds?.includes(id)) continue;
    const missAt = previous.get(id)?.missAt ?? Infinity;
    assert(row.state === 'missed' && missAt <= after.now, `History row ${id} appeared without cause`);
  }
}

function checkOccurrencesAreKept(
  { step, after, wasKilled }: Transition,
  { previous, current }: OccurrenceChange,
): void {
  if (step.movedToId && !wasKilled) {
    assert(current.has(step.movedToId), `The moved occurrence ${step.movedToId} does not exist`);
    assert(!current.has(step.occurrenceIds![0]!), 'The moved occurrence also remains at its origin');
  }
  for (const { id, reminder, date, dueAt } of previous.values()) {
    const next = after.reminders[reminder.id];
    if (!next || current.has(id) || after.rows.has(id) || dueAt > after.now + LOOKAHEAD_MS - 2 * DAY_MS) continue;
    if (step.movedToId && step.occurrenceIds?.includes(id) && current.has(step.movedToId)) continue;
    assert.equal(reminder.id, step.rescheduledReminderId, `Occurrence ${id} was lost`);
    const isReplaced =
      next.recurrence === 'none' ||
      [...current.values()].some((other) => other.reminder === next && other.date === date);
    assert(dueAt > after.now || !isBill(next) || isReplaced, `The unpaid bill ${id} was lost`);
  }
}

function checkMissedBillsAreKept({ step, before, after }: Transition): void {
  for (const [id, row] of after.rows) {
    const reminder = after.reminders[row.reminderId];
    if (!reminder || (row === before.rows.get(id) && row.state !== 'missed')) continue;
    const isUnresolved = reminder.unresolvedMissedIds.includes(id);
    assert(!isUnresolved || row.state === 'missed', `${id} is ${row.state} but Radar shows it as missed`);
    const previous = before.reminders[reminder.id];
    const isRescheduledOneOff = previous?.recurrence === 'none' && reminder.id === step.rescheduledReminderId;
    const wasMissed = before.rows.get(id)?.state === 'missed';
    const wasUnresolved = previous?.unresolvedMissedIds.includes(id);
    const mustStay = wasMissed
      ? wasUnresolved && (isBill(reminder) || !step.occurrenceIds?.includes(id))
      : isBill(reminder);
    assert(
      isUnresolved || row.state !== 'missed' || !mustStay || isRescheduledOneOff,
      `The missed bill ${id} left Radar`,
    );
  }
}

function checkNoDoseIsAskedTwice({ step, before, after }: Transition, { previous, current }: OccurrenceChange): void {
  const reminder = after.reminders[step.rescheduledReminderId ?? ''];
  if (reminder?.recurrence !== 'daily' || reminder.times.join() === before.reminders[reminder.id]!.times.join()) return;
  const today = readWallClock(after.now, reminder.timezone).slice(0, 10);
  const rows = [...after.rows.values()].filter((row) => row.reminderId === reminder.id && row.date === today);
  if (rows.every(({ state }) => state === 'missed')) return;
  for (const { id, date, reminder: owner } of current.values()) {
    assert(owner !== reminder || date !== today || previous.has(id), `The edit added the dose ${id} to a handled day`);
  }
}

function checkLateAlerts({ after, delivered }: Transition, { previous, current }: OccurrenceChange): void {
  for (const { id, reminder, dueAt } of current.values()) {
    const previousDueAt = previous.get(id)?.dueAt ?? dueAt;
    const isAlertSkipped = reminder.alertOffsetsMin
      .map((offsetMin) => after.now + offsetMin * MINUTE_MS)
      .some((threshold) => previousDueAt > threshold && dueAt <= threshold);
    const isDelivered = delivered.some(({ occurrenceId }) => occurrenceId === id);
    assert(!isAlertSkipped || isDelivered, `The time zone change skipped an alert of ${id}`);
  }
}

export function checkTransition(transition: Transition): void {
  const { step, before, after, delivered } = transition;
  const throughInstant = Math.max(before.now, after.now) + LOOKAHEAD_MS;
  const change = { previous: findUnfinished(before, throughInstant), current: findUnfinished(after, throughInstant) };
  for (const { occurrenceId } of delivered) {
    assert(step.changesTimeZone || step.replacesAllData, `The step itself fired an alert for ${occurrenceId}`);
    assert(!after.rows.has(occurrenceId ?? ''), `An alert fired for the finished occurrence ${occurrenceId}`);
  }
  if (step.replacesAllData) return;
  checkHistoryIsKept(transition, change);
  checkOccurrencesAreKept(transition, change);
  checkMissedBillsAreKept(transition);
  checkNoDoseIsAskedTwice(transition, change);
  if (step.changesTimeZone) checkLateAlerts(transition, change);
}

/** Checks what the app shows and has scheduled against what is stored. */
export function checkState(observation: Observation, state: AppState, notifier: FakeNotifierState, radar: Radar): void {
  assert.equal(state.loadStatus.type, 'ready');
  assert.equal(state.writeFailureCount, 0, 'A write was refused');
  assert.deepEqual(notifier.droppedIds, [], 'More than 64 notifications were pending');
  for (const { occurrenceId } of notifier.pending) {
    assert(
      !observation.rows.has(occurrenceId ?? ''),
      `An alert is pending for the finished occurrence ${occurrenceId}`,
    );
  }
  assert.deepEqual(radar, buildRadar(state.data.reminders, state), 'The incremental Radar differs from a full build');
  const shownIds = [...radar.overdue, ...radar.today].map(({ id }) => id);
  assert.equal(new Set(shownIds).size, shownIds.length, 'Radar shows an occurrence twice');
  for (const { id, dueAt, missAt } of findUnfinished(observation, observation.now).values()) {
    assert(missAt > observation.now, `${id} was not recorded as missed`);
    assert(dueAt > observation.now || shownIds.includes(id), `${id} is due but not on Radar`);
  }
  for (const { id, type, timezone, timezoneMode } of Object.values(observation.reminders)) {
    assert(timezone === state.timeZone || timezoneMode === 'fixed' || type === 'health', `${id} is in another zone`);
  }
}

/** Checks what was `delivered` while the app was closed, until `endedAt`. Returns the count of due alerts. */
export function checkDeliveries(
  observation: Observation,
  endedAt: number,
  delivered: DeliveredNotification[],
  lateAlertCount: number,
): number {
  const dueAlerts = [...findUnfinished(observation, endedAt + LOOKAHEAD_MS).values()]
    .flatMap(listExpectedAlerts)
    .filter(({ fireAt }) => fireAt > observation.now && fireAt <= endedAt);
  const dueKeys = new Set(dueAlerts.map(({ occurrenceId, fireAt }) => `${occurrenceId} at ${fireAt}`));
  const deliveredAlerts = delivered.filter(({ occurrenceId }) => occurrenceId);
  const deliveredKeys = deliveredAlerts.map(({ occurrenceId, deliveredAt }) => `${occurrenceId} at ${deliveredAt}`);
  assert.equal(new Set(deliveredKeys).size, deliveredKeys.length, 'An alert fired twice');
  for (const key of deliveredKeys) assert(dueKeys.has(key), `The alert for ${key} was not due`);

  const promptedAt = deliveredAlerts.find(({ body }) => body.includes(PROMPT_TEXT))?.deliveredAt ?? Infinity;
  for (const { occurrenceId, fireAt, isRepeat } of dueAlerts) {
    const key = `${occurrenceId} at ${fireAt}`;
    if (deliveredKeys.includes(key)) continue;
    assert(promptedAt <= fireAt, `The alert for ${key} was lost without a refresh prompt`);
    const earlierCount = dueAlerts.filter((other) => !other.isRepeat && other.fireAt <= fireAt).length;
    assert(
      isRepeat || earlierCount + lateAlertCount > MIN_FIRST_ALERT_COUNT,
      `Repeats displaced the first alert for ${key}`,
    );
  }
  return dueAlerts.length;
}
