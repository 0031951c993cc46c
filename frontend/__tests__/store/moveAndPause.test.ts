import { findMoveError } from '../../domain/occurrences/moveOccurrence';
import { isPaused } from '../../domain/reminders/suspendSeries';
import { finishOccurrence, moveOccurrence } from '../../store/occurrenceActions';
import { endReminder, pauseReminder, resumeReminder } from '../../store/reminderActions';
import { parseDateTime, TORONTO } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';

const DAILY_FOR_TWO_DAYS = { recurrence: 'daily' as const, times: ['16:00'], endDate: '2027-03-11' };

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore({ now: '07:00' });
});

function moveSlot(reminderId: string, origin: string, target: string) {
  moveOccurrence(app.store, getOccurrenceId(reminderId, origin), parseDateTime(target));
}

describe('moving one occurrence', () => {
  test('gives one row and one alert, and leaves tomorrow as it was', async () => {
    moveSlot(app.addReminder(DAILY_FOR_TWO_DAYS), '16:00', '17:50');

    expect(app.describeRadar().today).toEqual(['17:50 upcoming']);
    expect(await app.listPendingTimes()).toEqual(['17:50', '2027-03-11 16:00']);
  });

  test.each(['18:30', '16:00'])('a second time, to %s, still gives one row', (target) => {
    const id = app.addReminder(DAILY_FOR_TWO_DAYS);
    moveSlot(id, '16:00', '17:50');
    moveSlot(id, '17:50', target);

    expect(app.describeRadar().today).toEqual([`${target} upcoming`]);
  });

  test('records a miss only at the new time', async () => {
    const id = app.addReminder(DAILY_FOR_TWO_DAYS);
    moveSlot(id, '16:00', '17:50');
    await app.resumeAt('2027-03-11 18:00');

    expect(app.describeHistory(id)).toEqual(['17:50 missed']);
  });

  test('to a time whose advance alert has passed alerts at that time', async () => {
    const id = app.addReminder({ ...DAILY_FOR_TWO_DAYS, alertOffsetsMin: [60] });
    await app.resumeAt('17:20');
    moveSlot(id, '16:00', '17:50');

    expect(await app.listPendingTimes()).toEqual(['17:50', '2027-03-11 15:00']);
  });

  test('of a missed bill makes it pending again', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('2027-03-12 07:00');
    moveSlot(id, '09:00', '2027-03-13 10:00');

    expect(app.describeRadar()).toMatchObject({ overdue: [], upcoming: ['2027-03-13 10:00 upcoming'] });
    expect(app.describeHistory(id)).toEqual([]);
  });

  test('of a one-off changes its date and time', () => {
    const id = app.addReminder();
    moveSlot(id, '09:00', '2027-03-13 10:00');

    expect(app.getReminder(id)).toMatchObject({ startDate: '2027-03-13', times: ['10:00'] });
  });

  test('of a purchase leaves its warranty occurrence', async () => {
    moveSlot(app.addReminder({ type: 'purchase', purchase: { warrantyEnd: '2027-05-31' } }), '09:00', '10:00');

    expect(await app.listPendingTimes()).toEqual(['10:00', '2027-05-01 09:00']);
  });

  test('of a reminder in another zone reads the target in the zone of the device', () => {
    moveSlot(app.addReminder({ ...DAILY_FOR_TWO_DAYS, timezone: TORONTO, timezoneMode: 'fixed' }), '16:00', '17:50');

    expect(app.describeRadar().today).toEqual(['17:50 upcoming']);
  });

  test.each([
    ['06:00', 'inPast'],
    ['2027-03-11 16:00', 'occupied'],
  ])('to %s is refused as %s and changes nothing', (target, expectedError) => {
    const id = app.addReminder(DAILY_FOR_TWO_DAYS);
    const reminder = app.getReminder(id);
    moveSlot(id, '16:00', target);

    expect(findMoveError(reminder, parseDateTime(target), app.store.getState())).toBe(expectedError);
    expect(app.getReminder(id)).toBe(reminder);
  });
});

describe('pausing a series', () => {
  test('cancels its alerts', async () => {
    const id = app.addReminder({ recurrence: 'daily' });
    await app.waitForRefresh();
    pauseReminder(app.store, id);

    expect(await app.listPendingTimes()).toEqual([]);
  });

  test('adds nothing to History, also after it resumes', async () => {
    const id = app.addReminder({ recurrence: 'daily' });
    pauseReminder(app.store, id);
    await app.resumeAt('2027-03-20 12:00');
    resumeReminder(app.store, id);
    await app.resumeAt('2027-03-21 12:00');

    expect(app.describeHistory(id)).toEqual([]);
    expect(app.describeRadar().overdue).toEqual(['2027-03-21 09:00 overdue']);
  });

  test('until a date alerts from that date without the app running', async () => {
    pauseReminder(app.store, app.addReminder({ recurrence: 'daily' }), '2027-03-15');
    await app.setClock('2027-03-15 12:00');

    expect(app.listDeliveredTimes()).toEqual(['2027-03-15 09:00']);
  });

  test('until a date ends on that date', async () => {
    const id = app.addReminder({ recurrence: 'daily' });
    pauseReminder(app.store, id, '2027-03-15');
    await app.resumeAt('2027-03-15 00:00');

    expect(isPaused(app.getReminder(id), app.store.getState().now)).toBe(false);
  });

  test('keeps an occurrence that was already overdue', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    pauseReminder(app.store, id);

    expect(app.describeRadar().overdue).toEqual(['09:00 overdue']);
  });

  test('lets an overdue occurrence be moved, and keeps it through an edit', async () => {
    const id = app.addReminder({ recurrence: 'daily' });
    await app.resumeAt('12:00');
    pauseReminder(app.store, id);
    moveSlot(id, '09:00', '17:50');
    app.editReminder(id, { alertOffsetsMin: [0, 10] });

    expect(await app.listPendingTimes()).toEqual(['17:40', '17:50']);
  });

  test('keeps an unpaid bill that was postponed', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    moveSlot(id, '09:00', '2027-03-12 09:00');
    pauseReminder(app.store, id);

    expect(await app.listPendingTimes()).toEqual(['2027-03-12 09:00']);
  });
});

test('ending a series stops its alerts and keeps its History', async () => {
  const id = app.addReminder({ recurrence: 'daily' });
  finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done');
  endReminder(app.store, id);
  await app.resumeAt('2027-03-20 07:00');

  expect(await app.listPendingTimes()).toEqual([]);
  expect(app.describeHistory(id)).toEqual(['09:00 done']);
});
