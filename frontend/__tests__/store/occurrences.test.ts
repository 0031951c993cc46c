import { listNextOccurrences } from '../../domain/occurrences/listPendingOccurrences';
import { buildRadar } from '../../domain/radar/buildRadar';
import {
  finishOccurrence,
  reopenOccurrence,
  resolveMissedOccurrences,
  snoozeOccurrence,
  toggleOccurrenceCheckMark,
} from '../../store/occurrenceActions';
import { buildChecklist } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore({ now: '07:00' });
});

describe('a new reminder', () => {
  test('of a series has no occurrence before the day of its creation', async () => {
    const id = app.addReminder({ recurrence: 'daily', startDate: '2027-03-01', endDate: '2027-03-10' });
    await app.resumeAt('2027-03-20 07:00');

    expect(app.describeHistory(id)).toEqual(['09:00 missed']);
  });

  test('of a series shows the earlier times of today as Earlier', () => {
    app.addReminder({ recurrence: 'daily', times: ['06:00', '20:00'] });

    expect(app.describeRadar()).toMatchObject({ overdue: [], today: ['06:00 earlier', '20:00 upcoming'] });
  });

  test('saved in the past as a one-off shows as overdue', () => {
    app.addReminder({ startDate: '2027-02-01' });

    expect(app.describeRadar().overdue).toEqual(['2027-02-01 09:00 overdue']);
  });
});

describe('an Earlier occurrence', () => {
  let id: string;

  beforeEach(() => {
    id = app.addReminder({
      recurrence: 'weekly',
      times: ['06:00'],
      alertRepeat: { intervalMin: 60, count: 3 },
      endDate: '2027-03-10',
    });
  });

  test('can be completed', () => {
    finishOccurrence(app.store, getOccurrenceId(id, '06:00'), 'done');

    expect(app.describeRadar().today).toEqual(['06:00 done']);
  });

  test('never alerts', async () => {
    expect(await app.listPendingTimes()).toEqual([]);
  });

  test('never becomes overdue or missed', async () => {
    await app.resumeAt('2027-03-12 07:00');

    expect([...app.describeRadar().overdue, ...app.describeHistory(id)]).toEqual([]);
  });

  test('that an edit produced is Earlier again after Undo', async () => {
    await app.resumeAt('08:00');
    app.editReminder(id, { times: ['07:30'] });
    finishOccurrence(app.store, getOccurrenceId(id, '07:30'), 'done')!();

    expect(app.describeRadar()).toMatchObject({ overdue: [], today: ['07:30 earlier'] });
  });
});

describe('missed occurrences', () => {
  test.each([
    ['2027-03-11 08:59', []],
    ['2027-03-11 09:00', ['09:00 missed']],
  ])('at %s, History of an occurrence due the day before at 09:00 is %j', async (now, expectedHistory) => {
    const id = app.addReminder();
    await app.resumeAt(now);

    expect(app.describeHistory(id)).toEqual(expectedHistory);
  });

  test('are each recorded once after six months', async () => {
    const id = app.addReminder({ recurrence: 'daily', times: ['08:00', '20:00'] });
    await app.resumeAt('2027-09-10 21:00');
    await app.restart();

    expect(app.listRows(id)).toHaveLength(184 * 2);
  });

  test('of a bill stay on Radar as one row with a count', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('2027-05-20 07:00');

    expect(app.describeRadar().overdue).toEqual(['09:00 missed']);
    expect(app.getReminder(id).unresolvedMissedIds).toHaveLength(3);
  });

  test('of a bill show the next one when the oldest is completed', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('2027-05-20 07:00');
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done');

    expect(app.describeRadar().overdue).toEqual(['2027-04-10 09:00 missed']);
  });

  test('of a bill can all be skipped at once', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('2027-04-20 07:00');
    resolveMissedOccurrences(app.store, id, 'skipped');

    expect(app.describeHistory(id)).toEqual(['09:00 skipped', '2027-04-10 09:00 skipped']);
    expect(app.describeRadar().overdue).toEqual([]);
  });

  test.each([{ recurrence: 'daily' }, { recurrence: 'weekly', type: 'health' }] as const)(
    'of %j leave Radar',
    async (fields) => {
      app.addReminder({ ...fields, endDate: '2027-03-10' });
      await app.resumeAt('2027-03-12 07:00');

      expect(app.describeRadar().overdue).toEqual([]);
    },
  );
});

describe('when the clock moves back', () => {
  test('automatic missed rows in the future are removed, and their alerts return', async () => {
    const id = app.addReminder({ recurrence: 'weekly', endDate: '2027-03-17' });
    await app.resumeAt('2028-03-10 07:00');
    await app.resumeAt('07:05');

    expect(app.describeHistory(id)).toEqual([]);
    expect(await app.listPendingTimes()).toEqual(['09:00', '2027-03-17 09:00']);
  });

  test('rows that the user finished stay', async () => {
    const id = app.addReminder({ recurrence: 'weekly' });
    await app.resumeAt('2027-03-20 07:00');
    finishOccurrence(app.store, getOccurrenceId(id, '2027-03-17 09:00'), 'done');
    await app.resumeAt('07:05');

    expect(app.describeHistory(id)).toEqual(['2027-03-17 09:00 done']);
  });

  test('a reminder created under the wrong clock alerts', async () => {
    await app.resumeAt('2027-03-20 07:00');
    app.addReminder({ recurrence: 'daily', endDate: '2027-03-10' });
    await app.resumeAt('07:05');

    expect(await app.listPendingTimes()).toEqual(['09:00']);
  });
});

describe('corrections', () => {
  test.each([
    ['done', 'skipped'],
    ['skipped', 'missed'],
    ['missed', 'done'],
  ] as const)('%s can become %s', (firstState, secondState) => {
    const id = app.addReminder();
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), firstState);
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), secondState);

    expect(app.describeHistory(id)).toEqual([`09:00 ${secondState}`]);
  });

  test('reopening restores the alert', async () => {
    const id = app.addReminder();
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done');
    await app.waitForRefresh();
    reopenOccurrence(app.store, getOccurrenceId(id, '09:00'));

    expect(await app.listPendingTimes()).toEqual(['09:00']);
  });

  test('reopening an occurrence whose time is up makes it missed', async () => {
    const id = app.addReminder();
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done');
    await app.resumeAt('2027-03-15 07:00');
    reopenOccurrence(app.store, getOccurrenceId(id, '09:00'));

    expect(app.describeRadar().overdue).toEqual(['09:00 missed']);
  });

  test('Undo of a reopening restores the exact row', async () => {
    const id = app.addReminder();
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done');
    const rows = app.listRows(id);
    await app.resumeAt('2027-03-15 07:00');
    reopenOccurrence(app.store, getOccurrenceId(id, '09:00'))!();

    expect(app.listRows(id)).toEqual(rows);
    expect(app.describeRadar().overdue).toEqual([]);
  });

  test('Undo of a completion restores the snooze', async () => {
    const id = app.addReminder();
    await app.resumeAt('09:00');
    snoozeOccurrence(app.store, getOccurrenceId(id, '09:00'));
    finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done')!();

    expect(await app.listPendingTimes()).toEqual(['09:10']);
  });

  test('Undo leaves a later action on another occurrence intact', () => {
    const id = app.addReminder({ recurrence: 'daily', times: ['08:00', '20:00'] });
    const undo = finishOccurrence(app.store, getOccurrenceId(id, '08:00'), 'done')!;
    finishOccurrence(app.store, getOccurrenceId(id, '20:00'), 'skipped');
    undo();

    expect(app.describeRadar().today).toEqual(['08:00 upcoming', '20:00 skipped']);
  });
});

describe('check marks', () => {
  const checklist = buildChecklist('Water', 'Tablet');
  let id: string;

  beforeEach(() => {
    id = app.addReminder({ recurrence: 'daily', checklist });
    toggleOccurrenceCheckMark(app.store, getOccurrenceId(id, '09:00'), checklist[0]!.id);
  });

  test('belong to one occurrence', () => {
    const occurrences = listNextOccurrences(app.getReminder(id), 2, app.store.getState());

    expect(occurrences.map(({ checkedItemIds }) => checkedItemIds)).toEqual([[checklist[0]!.id], undefined]);
  });

  test('are kept in the History row of a missed occurrence', async () => {
    await app.resumeAt('2027-03-11 10:00');

    expect(app.listRows(id)[0]!.checklist).toEqual([
      { text: 'Water', done: true },
      { text: 'Tablet', done: false },
    ]);
  });
});

describe('Radar', () => {
  function getHeroTitle() {
    const state = app.store.getState();
    return buildRadar(state.data.reminders, state).hero?.title;
  }

  test('lists the next 7 days', () => {
    app.addReminder({ startDate: '2027-03-17' });
    app.addReminder({ startDate: '2027-03-18' });

    expect(app.describeRadar().upcoming).toEqual(['2027-03-17 09:00 upcoming']);
  });

  test.each([
    ['10:59', 'Morning'],
    ['11:00', 'Evening'],
    ['23:00', 'Evening'],
  ])('at %s the hero of occurrences due at 09:00 and 18:00 is %s', async (now, expectedTitle) => {
    app.addReminder({ title: 'Morning' });
    app.addReminder({ title: 'Evening', times: ['18:00'] });
    await app.resumeAt(now);

    expect(getHeroTitle()).toBe(expectedTitle);
  });
});
