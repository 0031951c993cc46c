import { listRemindersAwaitingZoneAnswer } from '../../domain/reminders/timeZoneChange';
import { refreshClock } from '../../store/clockActions';
import { finishOccurrence } from '../../store/occurrenceActions';
import { answerTimeZonePrompt } from '../../store/reminderActions';
import { PARIS, TOKYO, TORONTO } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';

const DAILY_AT_20 = { recurrence: 'daily' as const, times: ['20:00'] };

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore({ now: '15:00' });
});

async function listPendingClockTimes(count: number) {
  return (await app.listPendingTimes()).slice(0, count).map((time) => time.slice(-5));
}

function countAwaitingAnswer() {
  const state = app.store.getState();
  return listRemindersAwaitingZoneAnswer(state.data.reminders, state).length;
}

test('a device reminder keeps its clock time', async () => {
  app.addReminder(DAILY_AT_20);
  await app.travelTo(TORONTO);

  expect(await listPendingClockTimes(5)).toEqual(['20:00', '20:00', '20:00', '20:00', '20:00']);
});

test('a fixed reminder keeps its instants, through the DST change of the new zone', async () => {
  app.addReminder({ ...DAILY_AT_20, timezoneMode: 'fixed' });
  await app.travelTo(TORONTO);

  expect(await listPendingClockTimes(5)).toEqual(['14:00', '14:00', '14:00', '14:00', '15:00']);
});

test('the alert of a fixed reminder gives its time in the new zone, without a return to the foreground', async () => {
  app.addReminder({ ...DAILY_AT_20, timezoneMode: 'fixed' });
  await app.waitForRefresh();
  app.services.device.setTimeZone(TORONTO);
  refreshClock(app.store);
  await app.waitForRefresh();

  expect(app.services.notifier.getState().pending[0]!.body).toBe('Today at 14:00');
});

test('a change applies only when the app next runs', async () => {
  app.addReminder(DAILY_AT_20);
  await app.waitForRefresh();
  app.services.device.setTimeZone(TORONTO);

  expect(await listPendingClockTimes(1)).toEqual(['14:00']);
});

test('a change does not revive a done occurrence', async () => {
  const id = app.addReminder(DAILY_AT_20);
  await app.resumeAt('20:05');
  finishOccurrence(app.store, getOccurrenceId(id, '20:00'), 'done');
  await app.travelTo(TORONTO);

  expect(app.describeRadar().today).toEqual(['20:00 done']);
  expect((await app.listPendingTimes())[0]).toBe('2027-03-11 20:00');
});

test('an occurrence that a change moves into the past is overdue and alerts once', async () => {
  app.addReminder(DAILY_AT_20);
  await app.travelTo(TOKYO);
  await app.resumeAt('23:05');
  await app.restart();

  expect(app.describeRadar().overdue).toEqual(['20:00 overdue']);
  expect(app.listDeliveredTimes()).toEqual(['23:00']);
});

test('that alert also fires when one that an earlier change caused is still displayed', async () => {
  app.addReminder({ times: ['23:30'], alertOffsetsMin: [0, 60] });
  await app.travelTo(TOKYO);
  await app.travelTo('Australia/Sydney');

  expect(app.services.notifier.getState().deliveryLog).toHaveLength(2);
});

test('that alert is not repeated while the system refuses another request', async () => {
  app.addReminder(DAILY_AT_20);
  const { notifier } = app.services;
  const { schedule } = notifier;
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(notifier, 'schedule')
    .mockImplementation((request) =>
      request.trigger.type === 'repeating' ? Promise.reject(new Error('Refused')) : schedule(request),
    );
  await app.travelTo(TOKYO);
  await app.resumeAt('23:05');

  expect(app.listDeliveredTimes()).toEqual(['23:00']);
});

describe('a health reminder', () => {
  beforeEach(() => {
    app.addReminder({ ...DAILY_AT_20, type: 'health' });
  });

  test('keeps its instants until the user answers', async () => {
    await app.travelTo(TORONTO);

    expect(countAwaitingAnswer()).toBe(1);
    expect(await listPendingClockTimes(1)).toEqual(['14:00']);
  });

  test.each([
    ['followDevice', '20:00'],
    ['keepInstants', '14:00'],
  ] as const)('after the answer %s alerts at %s and asks no more', async (answer, expectedTime) => {
    await app.travelTo(TORONTO);
    answerTimeZonePrompt(app.store, answer);
    await app.restart();

    expect(countAwaitingAnswer()).toBe(0);
    expect(await listPendingClockTimes(1)).toEqual([expectedTime]);
  });

  test('asks again on the next journey', async () => {
    await app.travelTo(TORONTO);
    answerTimeZonePrompt(app.store, 'keepInstants');
    await app.travelTo(PARIS);
    await app.travelTo(TORONTO);

    expect(countAwaitingAnswer()).toBe(1);
  });

  test('asks nothing in a zone with the same times', async () => {
    await app.travelTo('Europe/Madrid');

    expect(countAwaitingAnswer()).toBe(0);
  });
});
