import { listDatesKeepingTimes } from '../../domain/reminders/saveReminder';
import { finishOccurrence, moveOccurrence, toggleOccurrenceCheckMark } from '../../store/occurrenceActions';
import { endReminder, pauseReminder } from '../../store/reminderActions';
import { buildChecklist, buildDraft, parseDateTime, TODAY } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore({ now: '07:00' });
});

test('a finished occurrence keeps the title, dose and checklist that it had', () => {
  const checklist = buildChecklist('Water');
  const id = app.addReminder({ title: 'Metformin', type: 'health', health: { doseLabel: '500 mg' }, checklist });
  toggleOccurrenceCheckMark(app.store, getOccurrenceId(id, '09:00'), checklist[0]!.id);
  finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done');
  app.editReminder(id, { title: 'Glucophage', health: { doseLabel: '850 mg' }, checklist: [] });

  expect(app.listRows(id)).toMatchObject([
    { title: 'Metformin', doseLabel: '500 mg', checklist: [{ text: 'Water', done: true }] },
  ]);
});

test('what was missed before an edit is recorded with the old title', async () => {
  const id = app.addReminder({ title: 'Old title' });
  await app.setClock('2027-03-12 07:00');
  app.editReminder(id, { title: 'New title' });

  expect(app.listRows(id)).toMatchObject([{ title: 'Old title', state: 'missed' }]);
});

test('changing weekly to daily adds no missed rows in the past', async () => {
  const id = app.addReminder({ recurrence: 'weekly' });
  await app.resumeAt('2027-03-15 12:00');
  app.editReminder(id, { recurrence: 'daily' });
  await app.resumeAt('2027-03-16 12:00');

  expect(app.describeHistory(id)).toEqual(['09:00 missed']);
});

describe('a change of daily times', () => {
  let id: string;

  beforeEach(() => {
    id = app.addReminder({ type: 'health', recurrence: 'daily', times: ['08:00', '20:00'], endDate: '2027-03-11' });
  });

  test('applies today when nothing was handled today', () => {
    app.editReminder(id, { times: ['09:00', '21:00'] });

    expect(app.describeRadar().today).toEqual(['09:00 upcoming', '21:00 upcoming']);
  });

  test.each(['done', 'skipped'] as const)('applies from tomorrow when a dose is %s today', async (state) => {
    finishOccurrence(app.store, getOccurrenceId(id, '08:00'), state);
    app.editReminder(id, { times: ['09:00', '21:00'] });

    expect(await app.listPendingTimes()).toEqual(['20:00', '2027-03-11 09:00', '2027-03-11 21:00']);
  });

  test('tells the Editor which date keeps its times', () => {
    finishOccurrence(app.store, getOccurrenceId(id, '08:00'), 'done');
    const draft = buildDraft({ recurrence: 'daily' });

    expect(listDatesKeepingTimes(app.getReminder(id), draft, app.store.getState())).toEqual([TODAY]);
  });

  test('made twice still leaves today as it was', () => {
    finishOccurrence(app.store, getOccurrenceId(id, '08:00'), 'done');
    app.editReminder(id, { times: ['09:00', '21:00'] });
    app.editReminder(id, { times: ['10:00', '22:00'] });

    expect(app.describeRadar().today).toEqual(['08:00 done', '20:00 upcoming']);
  });

  test('replaces an overdue dose of today', async () => {
    await app.resumeAt('08:30');
    app.editReminder(id, { times: ['09:00', '21:00'] });

    expect(app.describeRadar()).toMatchObject({ overdue: [], today: ['09:00 upcoming', '21:00 upcoming'] });
  });

  test('keeps an overdue dose of yesterday', async () => {
    finishOccurrence(app.store, getOccurrenceId(id, '08:00'), 'done');
    await app.resumeAt('2027-03-11 07:00');
    app.editReminder(id, { times: ['09:00', '21:00'] });

    expect(app.describeRadar().overdue).toEqual(['20:00 overdue']);
  });

  test('does not ask again for a dose that was postponed', async () => {
    await app.resumeAt('08:30');
    moveOccurrence(app.store, getOccurrenceId(id, '08:00'), parseDateTime('10:00'));
    app.editReminder(id, { times: ['09:00', '21:00'] });

    expect(app.describeRadar().today).toEqual(['10:00 upcoming', '20:00 upcoming']);
  });

  test('restarts an ended series from tomorrow when a dose is done today', async () => {
    finishOccurrence(app.store, getOccurrenceId(id, '08:00'), 'done');
    endReminder(app.store, id);
    app.editReminder(id, { times: ['09:00', '21:00'] });

    expect(await app.listPendingTimes()).toEqual(['2027-03-11 09:00', '2027-03-11 21:00']);
  });

  test('that restarts an ended series keeps the other doses of a later handled day', async () => {
    finishOccurrence(app.store, getOccurrenceId(id, '2027-03-11 08:00'), 'skipped');
    endReminder(app.store, id);
    app.editReminder(id, { times: ['09:00', '21:00'] });

    expect(await app.listPendingTimes()).toEqual(['09:00', '21:00', '2027-03-11 20:00']);
  });

  test('followed by another edit keeps a moved dose', () => {
    moveOccurrence(app.store, getOccurrenceId(id, '08:00'), parseDateTime('10:00'));
    app.editReminder(id, { times: ['09:00', '21:00'] });
    app.editReminder(id, { endDate: '2027-03-12' });

    expect(app.describeRadar().today).toEqual(['10:00 upcoming', '20:00 upcoming']);
  });
});

describe('an unpaid bill', () => {
  test('stays overdue when its series moves to another day', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    app.editReminder(id, { startDate: '2027-04-05' });

    expect(app.describeRadar().overdue).toEqual(['09:00 overdue']);
  });

  test('is not shown twice when its series moves to later that day', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    app.editReminder(id, { times: ['18:00'] });

    expect(app.describeRadar()).toMatchObject({ overdue: [], today: ['18:00 upcoming'] });
  });

  test('stays overdue when a skipped occurrence is later that day', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    moveOccurrence(app.store, getOccurrenceId(id, '2027-04-10 09:00'), parseDateTime('18:00'));
    finishOccurrence(app.store, getOccurrenceId(id, '18:00'), 'skipped');
    app.editReminder(id, { startDate: '2027-04-10' });

    expect(app.describeRadar().overdue).toEqual(['09:00 overdue']);
  });

  test('stays overdue when another occurrence was moved to later that day', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    moveOccurrence(app.store, getOccurrenceId(id, '2027-04-10 09:00'), parseDateTime('18:00'));
    app.editReminder(id, { startDate: '2027-04-10' });

    expect(app.describeRadar()).toMatchObject({ overdue: ['09:00 overdue'], today: ['18:00 upcoming'] });
  });

  test('stays overdue when its paused series moves to later that day', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    pauseReminder(app.store, id);
    app.editReminder(id, { times: ['18:00'] });

    expect(app.describeRadar().overdue).toEqual(['09:00 overdue']);
  });

  test('that was missed as a one-off leaves Overdue when it gets a new date', async () => {
    const id = app.addReminder();
    await app.resumeAt('2027-03-12 07:00');
    app.editReminder(id, { startDate: '2027-03-13' });

    expect(app.describeRadar()).toMatchObject({ overdue: [], upcoming: ['2027-03-13 09:00 upcoming'] });
  });

  test('that was missed in a series stays through later edits as a one-off', async () => {
    const id = app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('2027-03-12 07:00');
    app.editReminder(id, { recurrence: 'none', startDate: '2027-04-01' });
    app.editReminder(id, { startDate: '2027-04-02' });

    expect(app.describeRadar().overdue).toEqual(['09:00 missed']);
  });
});

test('an occurrence whose edited alerts are all in the past alerts at its due time', async () => {
  const id = app.addReminder();
  await app.resumeAt('08:30');
  app.editReminder(id, { alertOffsetsMin: [60] });

  expect(await app.listPendingTimes()).toEqual(['09:00']);
});

test('a paused series that becomes a one-off alerts', async () => {
  const id = app.addReminder({ recurrence: 'daily' });
  pauseReminder(app.store, id);
  app.editReminder(id, { recurrence: 'none' });

  expect(await app.listPendingTimes()).toEqual(['09:00']);
});
