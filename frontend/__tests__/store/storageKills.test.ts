import { listIndexDates } from '../../domain/history/reminderHistory';
import { refreshClock } from '../../store/clockActions';
import { deleteReminders, purgeDeletedReminders, removePurgedHistory } from '../../store/deletionActions';
import { finishOccurrence, moveOccurrence, resolveMissedOccurrences } from '../../store/occurrenceActions';
import { commit } from '../../store/commit';
import { createAppStore } from '../../store/createAppStore';
import { loadStore } from '../../store/loadStore';
import { addReminder } from '../../store/reminderActions';
import { createFakeServices } from '../../dev/createFakeServices';
import { buildDraft, buildExpense, parseDateTime, parseInstant } from '../support/builders';
import { getOccurrenceId, launchTestStore, TestStore } from '../support/launchTestStore';
import { createRandom } from '../support/seededRandom';
import { listWriteOrdinals, readRecords } from '../support/storedRecords';

const EXPENSE = buildExpense();

interface Setup {
  app: TestStore;
  billId: string;
}

/** A weekly bill with three missed occurrences. Every call gives the same IDs. */
async function createSetup(): Promise<Setup> {
  const app = await launchTestStore();
  app.services.device.createUuid = createRandom(1).createUuid;
  commit(app.store, () => ({ data: { expenses: [EXPENSE] } }));
  const billId = app.addReminder({ recurrence: 'weekly', endDate: '2027-04-30' });
  await app.resumeAt('2027-03-26 07:00');
  return { app, billId };
}

/** Loads without applying the clock rules, which would repair an incomplete write. */
function reloadRecords({ services }: TestStore) {
  services.storage.clearFaults();
  const store = createAppStore(services);
  expect(loadStore(store)).toBe(true);
  return readRecords(store);
}

const ACTIONS: [string, (setup: Setup) => unknown][] = [
  [
    'adding a linked reminder',
    ({ app }) => addReminder(app.store, buildDraft(), { type: 'expense', expenseId: EXPENSE.id }),
  ],
  ['completing', ({ app, billId }) => finishOccurrence(app.store, getOccurrenceId(billId, '09:00'), 'done')],
  ['resolving all misses', ({ app, billId }) => resolveMissedOccurrences(app.store, billId, 'skipped')],
  [
    'moving a miss',
    ({ app, billId }) => moveOccurrence(app.store, getOccurrenceId(billId, '09:00'), parseDateTime('2027-03-27 10:00')),
  ],
  ['deleting', ({ app, billId }) => deleteReminders(app.store, [billId])],
  [
    'recording misses',
    ({ app }) => {
      app.services.device.setNow(parseInstant('2027-04-20 07:00'));
      refreshClock(app.store);
    },
  ],
];

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe.each(ACTIONS)('%s', (_, runAction) => {
  async function runWithoutFault() {
    const setup = await createSetup();
    const before = await readRecords(setup.app.store);
    const ordinals = await listWriteOrdinals(setup.app.services, () => runAction(setup));
    return { before, after: await readRecords(setup.app.store), ordinals };
  }

  test('is all or nothing when the process is killed at any write', async () => {
    const { before, after, ordinals } = await runWithoutFault();

    for (const ordinal of ordinals) {
      const setup = await createSetup();
      setup.app.services.storage.failFromNthWrite(ordinal);
      runAction(setup);

      expect(await reloadRecords(setup.app)).toEqual(ordinal === 1 ? before : after);
    }
  });

  test('leaves the state equal to the storage when any one write fails', async () => {
    for (const ordinal of (await runWithoutFault()).ordinals) {
      const setup = await createSetup();
      setup.app.services.storage.failNthWrite(ordinal);
      runAction(setup);
      setup.app.addReminder({ title: 'Saved after the failure' });

      expect(await readRecords(setup.app.store)).toEqual(await reloadRecords(setup.app));
    }
  });
});

test('a purge that is killed at any write finishes after the next launch', async () => {
  async function createDeletion() {
    const setup = await createSetup();
    await setup.app.resumeAt('2027-05-20 07:00');
    deleteReminders(setup.app.store, [setup.billId]);
    await setup.app.setClock('2027-05-20 07:01');
    return setup;
  }
  const reference = (await createDeletion()).app;

  for (const ordinal of await listWriteOrdinals(reference.services, () => purgeDeletedReminders(reference.store))) {
    const { app, billId } = await createDeletion();
    app.services.storage.failFromNthWrite(ordinal);
    await purgeDeletedReminders(app.store);
    await app.restart();
    await removePurgedHistory(app.store);

    expect(JSON.stringify(app.services.storage.getEntries())).not.toContain(billId);
    expect(listIndexDates(app.store.getState().history.getIndex(billId))).toEqual([]);
  }
});

test('a first launch that is killed at any write is followed by a working one', async () => {
  const createApp = () => new TestStore(createFakeServices({ now: parseInstant('07:00') }));
  const reference = createApp();

  for (const ordinal of await listWriteOrdinals(reference.services, () => loadStore(reference.store))) {
    const app = createApp();
    app.services.storage.failFromNthWrite(ordinal);
    loadStore(app.store);
    await app.restart();

    expect(app.store.getState().loadStatus).toEqual({ type: 'ready' });
  }
});
