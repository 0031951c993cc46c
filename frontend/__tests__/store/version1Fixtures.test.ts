// These files stand for users' data. When a test here fails, change the code that reads them, never the files.
import { createFakeServices } from '../../dev/createFakeServices';
import { createFakeStorage } from '../../dev/fakeStorage';
import { swapReplacedData } from '../../store/restoreActions';
import backup from '../fixtures/version1/backup.json';
import deviceStore from '../fixtures/version1/deviceStore.json';
import { TOKYO } from '../support/builders';
import { TestStore } from '../support/launchTestStore';
import { exportText, restoreText } from '../support/storedRecords';

async function launchOn(storedValues: object) {
  const entries = Object.fromEntries(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]));
  const services = createFakeServices({ now: Date.parse(backup.exportedAt), timeZone: TOKYO });
  const app = new TestStore({ ...services, storage: createFakeStorage({ entries }) });
  await app.restart();
  return app;
}

async function restoreBackupFixture() {
  const app = await launchOn({});
  await restoreText(app, JSON.stringify(backup));
  return app;
}

describe.each([
  ['device store', () => launchOn(deviceStore)],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_, openFixture) => {
  test('opens with every record', async () => {
    expect(JSON.parse(await exportText(await openFixture()))).toEqual(backup);
  });

  test('shows its occurrences on Radar', async () => {
    const { overdue, today } = (await openFixture()).describeRadar();

    expect(overdue).toEqual(['2027-03-08 09:00 missed', '18:00 overdue']);
    expect(today).toEqual(['04:00 done', '16:00 snoozed']);
  });

  test('schedules its alerts, with its moves, exclusions and pause', async () => {
    const app = await openFixture();
    app.services.notifier.setPermission('granted');
    await app.restart();

    expect((await app.listPendingTimes()).filter((time) => time.slice(0, -' HH:mm'.length) > '2027-03-12')).toEqual([
      ...['2027-03-13 10:00', '2027-03-26 09:00', '2027-04-07 09:00', '2027-04-08 08:00', '2027-04-08 09:00'],
      ...['2027-05-21 10:00', '2027-05-28 10:00', '2027-05-28 22:00', '2029-03-02 10:00'],
    ]);
  });
});

describe('the version 1 device store', () => {
  test('applies its unfinished journal', async () => {
    const { local } = (await launchOn(deviceStore)).store.getState();

    expect(local).toMatchObject({ accountEmail: 'ana@example.com', entitlement: { premium: true } });
  });

  test('keeps a reminder that waits for Undo', async () => {
    const { data } = (await launchOn(deviceStore)).store.getState();

    expect(data.deletedReminders).toMatchObject([{ title: 'Waiting for Undo' }]);
  });

  test('can bring back the data that a restore replaced', async () => {
    const { store } = await launchOn(deviceStore);
    await swapReplacedData(store);

    expect(Object.values(store.getState().data.reminders)).toMatchObject([{ title: 'Replaced by a restore' }]);
  });
});
