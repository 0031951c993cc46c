import { commit, updateLocalState } from '../../store/commit';
import { writeSnapshotIfDue } from '../../store/exportActions';
import { finishOccurrence } from '../../store/occurrenceActions';
import { addReminder } from '../../store/reminderActions';
import { readSnapshot, removeObsoleteData, restoreBackup } from '../../store/restoreActions';
import { launchStore, runMaintenance } from '../../store/startStore';
import { buildCategory, buildDraft, buildHistoryRow } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';
import { readRecords } from '../support/storedRecords';

let app: TestStore;
let reminderId: string;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await launchTestStore();
  reminderId = app.addReminder({ recurrence: 'daily', endDate: '2027-03-11' });
  finishOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), 'done');
  await app.waitForRefresh();
});

function findKey(fragment: string) {
  return Object.keys(app.services.storage.getEntries()).find((key) => key.includes(fragment))!;
}

function getLoadStatus() {
  return app.store.getState().loadStatus;
}

async function restoreSnapshot() {
  const result = await readSnapshot(app.store);
  if (result.status !== 'valid') throw new Error(`The snapshot is ${result.status}`);
  await restoreBackup(app.store, result.backup);
}

test('a restart finds every record', async () => {
  const records = await readRecords(app.store);
  await app.restart();

  expect(await readRecords(app.store)).toEqual(records);
});

test('a launch reads no History from before today', async () => {
  app = await launchTestStore();
  app.addReminder({ recurrence: 'daily', alertOffsetsMin: [] });
  await app.resumeAt('2027-06-01 12:00');
  const getItem = jest.spyOn(app.services.storage, 'getItem');
  await app.restart();
  app.describeRadar();

  const dates = getItem.mock.calls.flatMap(([key]) => key.split('/history/')[1] ?? []);
  expect(dates.sort()[0]).toBe('2027-06-01');
});

describe('a failed write', () => {
  test('is reported and leaves the state as it was', () => {
    const { data } = app.store.getState();
    app.services.storage.setWritesFail(true);

    expect(addReminder(app.store, buildDraft())).toBeNull();
    expect(app.store.getState()).toMatchObject({ data, writeFailureCount: 1 });
  });

  test('is what an invalid reminder gives', () => {
    expect(addReminder(app.store, buildDraft({ title: '' }))).toBeNull();
  });

  test('is what an invalid History row gives', () => {
    expect(commit(app.store, () => ({ savedRows: [buildHistoryRow({ reminderId, date: '2200-01-01' })] }))).toBe(false);
  });

  test('is what a second record with the ID of a stored one gives', () => {
    const category = buildCategory();
    commit(app.store, () => ({ data: { categories: [category] } }));

    expect(commit(app.store, () => ({ data: { categories: [category, { ...category }] } }))).toBe(false);
  });
});

describe.each(['manifest', '/settings', '/categories', '/reminderIds', '/reminder/', '/history/'])(
  'a corrupt %s value',
  (fragment) => {
    beforeEach(async () => {
      await writeSnapshotIfDue(app.store);
      await app.resumeAt('10:00');
      app.services.storage.corrupt(findKey(fragment));
    });

    async function launchAndAct() {
      await app.restart();
      finishOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), 'skipped');
      await runMaintenance(app.store);
    }

    test('is reported, with the offer of the snapshot', async () => {
      await launchAndAct();

      expect(getLoadStatus()).toEqual({ type: 'unreadable', cause: 'corrupt', hasSnapshot: true });
    });

    test('leaves the storage and the scheduled alerts untouched', async () => {
      const entries = app.services.storage.getEntries();
      await launchAndAct();

      expect(app.services.storage.getEntries()).toEqual(entries);
      expect(await app.listPendingTimes()).toEqual(['2027-03-11 09:00']);
    });

    test('is recovered from the snapshot', async () => {
      await launchAndAct();
      await restoreSnapshot();

      expect(app.describeHistory(reminderId)).toEqual(['09:00 done']);
    });
  },
);

test('unreadable records are kept after a recovery', async () => {
  await writeSnapshotIfDue(app.store);
  const key = findKey('/reminder/');
  app.services.storage.corrupt(key);
  await app.restart();
  await restoreSnapshot();
  await removeObsoleteData(app.store);

  expect(app.services.storage.getItem(key)).not.toBeNull();
});

test('a corrupt journal is reported and can be recovered from', async () => {
  await writeSnapshotIfDue(app.store);
  app.services.storage.setItem('journal', '[["');
  await app.restart();
  expect(getLoadStatus().type).toBe('unreadable');

  await restoreSnapshot();
  expect(getLoadStatus().type).toBe('ready');
});

test('an empty store beside a snapshot is corruption, not a fresh install', async () => {
  await writeSnapshotIfDue(app.store);
  app.services.storage.clear();
  await app.restart();

  expect(getLoadStatus()).toEqual({ type: 'unreadable', cause: 'corrupt', hasSnapshot: true });
  expect(app.services.storage.getEntries()).toEqual({});
});

test('a store of a newer version is reported as such', async () => {
  app.services.storage.setItem('manifest', JSON.stringify({ version: 2, shards: [] }));
  await app.restart();

  expect(getLoadStatus()).toMatchObject({ type: 'unreadable', cause: 'newerVersion' });
});

test('a launch can be tried again after a read failure', async () => {
  app.store.runtime.database = null;
  app.services.storage.setReadsFail(true);
  await launchStore(app.store);
  expect(getLoadStatus().type).toBe('unreadable');

  app.services.storage.setReadsFail(false);
  await launchStore(app.store);
  expect(app.describeHistory(reminderId)).toEqual(['09:00 done']);
});

test('corrupt local state starts again empty and keeps the records', async () => {
  updateLocalState(app.store, { accountEmail: 'ana@example.com' });
  app.services.storage.corrupt('local');
  await app.restart();

  expect(app.store.getState().local).toEqual({});
  expect(app.describeHistory(reminderId)).toEqual(['09:00 done']);
});

describe('the snapshot', () => {
  test.each([
    ['2027-03-11 06:59', 1],
    ['2027-03-11 07:00', 2],
  ])('first written at 07:00 has, by %s, been written %i time(s)', async (now, expectedCount) => {
    await writeSnapshotIfDue(app.store);
    await app.resumeAt(now);
    await writeSnapshotIfDue(app.store);

    expect(app.services.snapshotFile.getState().writeCount).toBe(expectedCount);
  });

  test('is not written for an install without records', async () => {
    app = await launchTestStore();
    await writeSnapshotIfDue(app.store);

    expect(app.services.snapshotFile.exists()).toBe(false);
  });

  test('is not replaced while old History is unreadable, and the failure is reported', async () => {
    await writeSnapshotIfDue(app.store);
    const text = app.services.snapshotFile.getText();
    await app.resumeAt('2027-03-20 07:00');
    app.services.storage.corrupt(findKey('/history/2027-03-10'));
    await writeSnapshotIfDue(app.store);

    expect(app.services.snapshotFile.getText()).toBe(text);
    expect(app.store.getState().hasSnapshotFailed).toBe(true);
  });
});
