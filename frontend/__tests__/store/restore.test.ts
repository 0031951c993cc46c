import { updateLocalState } from '../../store/commit';
import { writeSnapshotIfDue } from '../../store/exportActions';
import { finishOccurrence } from '../../store/occurrenceActions';
import { swapReplacedData, deleteAllRecords } from '../../store/restoreActions';
import { runMaintenance } from '../../store/startStore';
import { parseInstant } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';
import { createRandom } from '../support/seededRandom';
import { exportText, listWriteOrdinals, readRecords, restoreText } from '../support/storedRecords';

const ENTITLEMENT = { premium: true, checkedAt: parseInstant('07:00') };

/** The same `seed` gives the same IDs. */
async function launchWithReminder(title: string, seed: number) {
  const app = await launchTestStore();
  app.services.device.createUuid = createRandom(seed).createUuid;
  const id = app.addReminder({ title, recurrence: 'daily', endDate: '2027-03-11' });
  finishOccurrence(app.store, getOccurrenceId(id, '09:00'), 'done');
  await app.waitForRefresh();
  return app;
}

const launchTarget = () => launchWithReminder('Replaced', 2);

let source: TestStore;
let backupText: string;
let app: TestStore;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  source = await launchWithReminder('Restored', 1);
  backupText = await exportText(source);
  app = await launchTarget();
});

test('a backup holds no cached account details', async () => {
  updateLocalState(app.store, { entitlement: ENTITLEMENT, accountEmail: 'ana@example.com' });

  expect(await exportText(app)).not.toMatch(/entitlement|premium|ana@example\.com/);
});

test('a restore replaces the records and the alerts', async () => {
  await restoreText(app, backupText);

  expect(await readRecords(app.store)).toEqual(await readRecords(source.store));
  expect(app.services.notifier.getState().pending).toMatchObject([{ title: 'Restored' }]);
});

test('a restore keeps the subscription of this phone', async () => {
  updateLocalState(app.store, { entitlement: ENTITLEMENT });
  await restoreText(app, backupText);

  expect(app.store.getState().local.entitlement).toEqual(ENTITLEMENT);
});

test.each(['failNthWrite', 'failFromNthWrite'] as const)(
  'a restore is all or nothing with %s at every write',
  async (fault) => {
    const [before, after] = [await readRecords(app.store), await readRecords(source.store)];

    for (const ordinal of await listWriteOrdinals(app.services, () => restoreText(app, backupText))) {
      const target = await launchTarget();
      target.services.storage[fault](ordinal);
      const isRestored = await restoreText(target, backupText);
      expect(await readRecords(target.store)).toEqual(isRestored ? after : before);

      await target.restart();
      expect(await readRecords(target.store)).toEqual(isRestored ? after : before);
    }
  },
);

test('what a killed restore wrote is removed after the next launch', async () => {
  app.services.storage.failFromNthWrite(10);
  await restoreText(app, backupText);
  await app.restart();
  await runMaintenance(app.store);

  expect(
    new Set(Object.keys(app.services.storage.getEntries()).flatMap((key) => key.match(/^[^/]+\//) ?? [])).size,
  ).toBe(1);
});

test('the replaced data can be brought back, also after a restart', async () => {
  const records = await readRecords(app.store);
  await restoreText(app, backupText);
  await app.restart();
  await runMaintenance(app.store);
  await swapReplacedData(app.store);

  expect(await readRecords(app.store)).toEqual(records);
});

test('a restore on a fresh install has nothing to bring back', async () => {
  app = await launchTestStore();
  await restoreText(app, backupText);

  expect(app.store.getState().replacedDataAt).toBeNull();
});

test('the next restore removes the data that the previous one replaced', async () => {
  await restoreText(app, backupText);
  await restoreText(app, backupText);

  expect(JSON.stringify(app.services.storage.getEntries())).not.toContain('Replaced');
});

describe('the time between an export and its restore', () => {
  async function restoreAt(now: string) {
    const text = await exportText(app);
    app = await launchTestStore({ now });
    await restoreText(app, text);
  }

  test('adds no missed rows', async () => {
    const id = app.addReminder({ recurrence: 'daily' });
    await restoreAt('2027-06-01 12:00');
    await app.resumeAt('2027-06-02 12:00');

    expect(app.describeHistory(id)).toEqual([]);
  });

  test('leaves the latest bill overdue', async () => {
    app.addReminder({ recurrence: 'monthly' });
    await restoreAt('2027-06-01 12:00');

    expect(app.describeRadar().overdue).toEqual(['2027-05-10 09:00 overdue']);
  });

  test('keeps a bill that was overdue at the export', async () => {
    app.addReminder({ recurrence: 'monthly' });
    await app.resumeAt('12:00');
    await restoreAt('2027-06-01 12:00');

    expect(app.describeRadar().overdue).toEqual(['09:00 overdue', '2027-05-10 09:00 overdue']);
  });
});

describe('deleting all data', () => {
  beforeEach(async () => {
    await restoreText(app, backupText);
    await writeSnapshotIfDue(app.store);
    updateLocalState(app.store, { entitlement: ENTITLEMENT, accountEmail: 'ana@example.com' });
  });

  test('removes the records, the replaced data, the snapshot and the alerts', async () => {
    await deleteAllRecords(app.store);

    expect(JSON.stringify(app.services.storage.getEntries())).not.toMatch(/Restored|Replaced|ana@example\.com/);
    expect(app.services.snapshotFile.exists()).toBe(false);
    expect(await app.listPendingTimes()).toEqual([]);
  });

  test('keeps the subscription', async () => {
    await deleteAllRecords(app.store);
    await app.restart();

    expect(app.store.getState().local).toEqual({ entitlement: ENTITLEMENT });
  });
});
