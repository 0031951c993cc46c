import { createAppStore } from '../../store/createAppStore';
import { finishOccurrence, snoozeOccurrence } from '../../store/occurrenceActions';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore({ now: '07:00' });
});

function countDisplayed() {
  return app.services.notifier.getState().displayed.length;
}

describe('Done', () => {
  test('completes the occurrence and dismisses the alert, in a process that has loaded nothing', async () => {
    const id = app.addReminder();
    await app.setClock('09:01');
    app.store = createAppStore(app.services);
    await app.tapLastAlert('done');

    expect(app.describeHistory(id)).toEqual(['09:00 done']);
    expect(countDisplayed()).toBe(0);
  });

  test('completes a bill that became missed while its alert was displayed', async () => {
    const id = app.addReminder();
    await app.setClock('2027-03-12 09:00');
    await app.tapLastAlert('done');

    expect(app.describeHistory(id)).toEqual(['09:00 done']);
  });

  test('leaves the alert displayed when it cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    app.addReminder();
    await app.setClock('09:01');
    app.services.storage.setWritesFail(true);
    await app.tapLastAlert('done');

    expect(countDisplayed()).toBe(1);
  });
});

describe('Snooze', () => {
  test('alerts again after the set duration, and the occurrence is then overdue', async () => {
    app.addReminder();
    await app.setClock('09:01');
    await app.tapLastAlert('snooze');
    expect(app.describeRadar().today).toEqual(['09:00 snoozed']);

    await app.resumeAt('09:11');
    expect(app.listDeliveredTimes()).toEqual(['09:00', '09:11']);
    expect(app.describeRadar().overdue).toEqual(['09:00 overdue']);
  });

  test('works again on the alert that ends a snooze', async () => {
    app.addReminder();
    await app.setClock('09:00');
    await app.tapLastAlert('snooze');
    await app.setClock('09:10');
    await app.tapLastAlert('snooze');

    expect(await app.listPendingTimes()).toEqual(['09:20']);
  });

  test('survives a restart', async () => {
    app.addReminder();
    await app.setClock('09:00');
    await app.tapLastAlert('snooze');
    await app.services.notifier.cancelAll();
    await app.restart();

    expect(await app.listPendingTimes()).toEqual(['09:10']);
  });

  test('delivered twice counts once, also across a restart', async () => {
    app.addReminder();
    await app.setClock('09:00');
    await app.tapLastAlert('snooze');
    await app.setClock('09:05');
    await app.restart();
    await app.tapLastAlert('snooze');

    expect(await app.listPendingTimes()).toEqual(['09:10']);
  });

  test('keeps a later alert of the same occurrence', async () => {
    app.addReminder({ alertOffsetsMin: [0, 60] });
    await app.setClock('08:00');
    await app.tapLastAlert('snooze');

    expect(await app.listPendingTimes()).toEqual(['08:10', '09:00']);
  });

  test('leaves displayed an alert that fires before it ends', async () => {
    app.addReminder({ alertOffsetsMin: [0, 5] });
    await app.setClock('08:55');
    await app.tapLastAlert('snooze');
    await app.resumeAt('09:00');

    expect(countDisplayed()).toBe(1);
  });

  test('in the app dismisses the displayed alert', async () => {
    const id = app.addReminder();
    await app.resumeAt('09:00');
    snoozeOccurrence(app.store, getOccurrenceId(id, '09:00'));
    await app.waitForRefresh();

    expect(countDisplayed()).toBe(0);
  });

  test('alerts for a reminder that has no alerts', async () => {
    const id = app.addReminder({ alertOffsetsMin: [] });
    await app.resumeAt('09:00');
    snoozeOccurrence(app.store, getOccurrenceId(id, '09:00'));

    expect(await app.listPendingTimes()).toEqual(['09:10']);
  });

  test('keeps the occurrence from being missed before it ends', async () => {
    const id = app.addReminder();
    await app.setClock('2027-03-11 08:55');
    await app.tapLastAlert('snooze');
    await app.resumeAt('2027-03-11 09:05');

    expect(app.describeHistory(id)).toEqual([]);
    expect(app.listDeliveredTimes()).toContain('2027-03-11 09:05');
  });

  test('makes a missed bill pending again', async () => {
    app.addReminder();
    await app.setClock('2027-03-12 12:00');
    await app.tapLastAlert('snooze');

    expect(await app.listPendingTimes()).toEqual(['2027-03-12 12:10']);
  });
});

test('Open names the occurrence and leaves it pending', async () => {
  const id = app.addReminder();
  await app.setClock('09:00');
  await app.tapLastAlert('open');

  expect(app.store.getState().openedOccurrenceId).toBe(getOccurrenceId(id, '09:00'));
  expect(app.describeRadar().overdue).toEqual(['09:00 overdue']);
});

test.each([
  ['done', 'skipped'],
  ['done', 'missed'],
  ['snooze', 'done'],
  ['snooze', 'missed'],
] as const)('a late %s action changes nothing once the user has chosen %s', async (type, state) => {
  const id = app.addReminder();
  await app.resumeAt('09:00');
  finishOccurrence(app.store, getOccurrenceId(id, '09:00'), state);
  await app.tapLastAlert(type);

  expect(app.describeHistory(id)).toEqual([`09:00 ${state}`]);
  expect(await app.listPendingTimes()).toEqual([]);
});

describe('repeating until handled', () => {
  const REPEATING = { times: ['08:00'], alertRepeat: { intervalMin: 10 as const, count: 3 } };

  test('stops at Done', async () => {
    app.addReminder(REPEATING);
    await app.setClock('08:12');
    await app.tapLastAlert('done');
    await app.setClock('12:00');

    expect(app.listDeliveredTimes()).toEqual(['08:00', '08:10']);
  });

  test('stops after the set number of repeats', async () => {
    app.addReminder(REPEATING);
    await app.setClock('12:00');

    expect(app.listDeliveredTimes()).toEqual(['08:00', '08:10', '08:20', '08:30']);
  });

  test('starts again after a snooze', async () => {
    app.addReminder(REPEATING);
    await app.setClock('08:05');
    await app.tapLastAlert('snooze');

    expect(await app.listPendingTimes()).toEqual(['08:15', '08:25', '08:35', '08:45']);
  });

  test('stops when the occurrence becomes missed', async () => {
    app.addReminder({ alertRepeat: { intervalMin: 30, count: 6 } });
    await app.setClock('2027-03-11 08:50');
    await app.tapLastAlert('snooze');

    expect(await app.listPendingTimes()).toEqual(['2027-03-11 09:00', '2027-03-11 09:30']);
  });
});
