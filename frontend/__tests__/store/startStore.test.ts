import { MINUTE_MS } from '../../domain/time/dates';
import { startStore } from '../../store/startStore';
import { parseInstant } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

let app: TestStore;
let stopStore: () => void;

beforeEach(async () => {
  app = await launchTestStore({ now: '08:59' });
  jest.useFakeTimers();
  stopStore = startStore(app.store);
  await app.waitForRefresh();
});

afterEach(() => {
  stopStore();
  jest.useRealTimers();
});

async function advanceOneMinute() {
  await app.waitForRefresh();
  app.services.device.advanceClock(MINUTE_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

test('an occurrence becomes overdue while the app stays open', async () => {
  app.addReminder();
  await advanceOneMinute();

  expect(app.describeRadar().overdue).toEqual(['09:00 overdue']);
});

test('the request that a fired alert frees is used while the app stays open', async () => {
  app.addReminder({ recurrence: 'daily' });
  await advanceOneMinute();

  expect(app.store.getState().alertStatus.scheduledThrough).toBe(parseInstant('2027-05-09 09:00'));
});

test('a refused request is submitted again a minute later', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app.services.notifier.setSchedulingFails(true);
  app.addReminder({ times: ['12:00'] });
  await app.waitForRefresh();
  app.services.notifier.setSchedulingFails(false);
  await advanceOneMinute();

  expect(await app.listPendingTimes()).toEqual(['12:00']);
});

test('a return to the foreground records what was missed', async () => {
  const id = app.addReminder();
  await app.setClock('2027-03-12 07:00');
  app.services.device.enterForeground();

  expect(app.describeHistory(id)).toEqual(['09:00 missed']);
});

test('the first record is in a snapshot within a minute', async () => {
  app.addReminder({ title: 'Pay the rent' });
  await advanceOneMinute();

  expect(app.services.snapshotFile.getText()).toContain('Pay the rent');
});
