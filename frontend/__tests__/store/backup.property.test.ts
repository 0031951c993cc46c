import fc from 'fast-check';

import { CATEGORY_COLORS } from '../../domain/records/category';
import { EXPENSE_PERIODS } from '../../domain/records/expense';
import { FINISHED_STATES } from '../../domain/records/historyRow';
import { REMINDER_TYPES } from '../../domain/records/reminder';
import { LANGUAGES, SNOOZE_DURATIONS_MIN, THEME_IDS } from '../../domain/records/settings';
import { listNextOccurrences } from '../../domain/occurrences/listPendingOccurrences';
import { commit } from '../../store/commit';
import { finishOccurrence, moveOccurrence, snoozeOccurrence } from '../../store/occurrenceActions';
import { pauseReminder } from '../../store/reminderActions';
import { updateSettings } from '../../store/settingsActions';
import { createDateArbitrary, createOptionalArbitrary, draftArbitrary, PROPERTY_SEED } from '../support/arbitraries';
import { createTestId, parseDateTime } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';
import { exportText, readRecords, restoreText } from '../support/storedRecords';

const EXPORT_TIME = '2027-03-15 12:00';

const textArbitrary = fc
  .oneof(fc.string({ unit: 'binary', maxLength: 12 }), fc.constantFrom('"\\\n', '\uFEFF\u2028', '__proto__', '👩🏽‍⚕️'))
  .map((content) => `<${content}>`);
const dateArbitrary = createDateArbitrary(400);
const moneyArbitrary = fc.record({
  amount: fc.integer({ min: 1, max: 999_999_999 }),
  currency: fc.constantFrom('EUR', 'JPY', 'TND'),
});

function createRecordsArbitrary<T>(fields: { [Name in keyof T]: fc.Arbitrary<T[Name]> }) {
  const recordsArbitrary = fc.array(fc.record<T>(fields), { maxLength: 3 });
  return recordsArbitrary.map((records) => records.map((record) => ({ id: createTestId(), ...record })));
}

const itemsArbitrary = createRecordsArbitrary({
  text: textArbitrary,
  done: fc.boolean(),
  fromAi: createOptionalArbitrary(fc.boolean()),
});

const collectionsArbitrary = fc.record({
  categories: createRecordsArbitrary({
    name: textArbitrary,
    color: fc.constantFrom(...CATEGORY_COLORS),
    icon: textArbitrary,
  }),
  expenses: createRecordsArbitrary({
    name: textArbitrary,
    price: moneyArbitrary,
    period: fc.constantFrom(...EXPENSE_PERIODS),
    firstDueDate: dateArbitrary,
  }),
  monthlyIncome: fc.option(moneyArbitrary),
  shoppingLists: createRecordsArbitrary({ name: textArbitrary, items: itemsArbitrary }),
  trips: createRecordsArbitrary({
    destination: textArbitrary,
    startDate: dateArbitrary,
    endDate: fc.constant('2030-01-01'),
    items: itemsArbitrary,
  }),
  procedures: createRecordsArbitrary({ title: textArbitrary, items: itemsArbitrary }),
});

const settingsArbitrary = fc.record({
  themeId: fc.constantFrom(...THEME_IDS),
  language: fc.constantFrom(...LANGUAGES),
  snoozeMin: fc.constantFrom(...SNOOZE_DURATIONS_MIN),
  ageDeclared16: createOptionalArbitrary(fc.boolean()),
  aiConsentLog: fc.array(fc.nat(), { maxLength: 2 }),
});

const ACTIONS = [...FINISHED_STATES, 'snooze', 'move', 'pause'] as const;

const reminderArbitrary = fc.record({
  draft: draftArbitrary,
  details: fc.record({
    title: textArbitrary,
    type: fc.constantFrom(...REMINDER_TYPES),
    notes: createOptionalArbitrary(textArbitrary),
    checklist: itemsArbitrary,
    health: fc.record({ doseLabel: textArbitrary, instructions: createOptionalArbitrary(textArbitrary) }),
    renewal: fc.record({ price: moneyArbitrary, noticePeriod: fc.constant({ amount: 2, unit: 'days' as const }) }),
    purchase: fc.record({
      store: textArbitrary,
      price: moneyArbitrary,
      purchaseDate: dateArbitrary,
      warrantyEnd: dateArbitrary,
    }),
  }),
  actions: fc.array(fc.constantFrom(...ACTIONS), { maxLength: 4 }),
});

function applyAction(app: TestStore, reminderId: string, action: (typeof ACTIONS)[number]) {
  const [next] = listNextOccurrences(app.getReminder(reminderId), 1, app.store.getState());
  if (!next) return;
  if (action === 'snooze') snoozeOccurrence(app.store, next.id);
  else if (action === 'move') moveOccurrence(app.store, next.id, parseDateTime('2027-03-16 17:50'));
  else if (action === 'pause') pauseReminder(app.store, reminderId, '2027-04-01');
  else finishOccurrence(app.store, next.id, action);
}

test('any data survives an export and a restore on another phone', async () => {
  const remindersArbitrary = fc.array(reminderArbitrary, { maxLength: 4 });
  const property = fc.asyncProperty(
    collectionsArbitrary,
    settingsArbitrary,
    remindersArbitrary,
    async (collections, settings, reminders) => {
      const source = await launchTestStore();
      commit(source.store, () => ({ data: collections }));
      updateSettings(source.store, settings);
      const reminderIds = reminders.map(({ draft, details }) => source.addReminder({ ...draft, ...details }));
      await source.resumeAt(EXPORT_TIME);
      reminders.forEach(({ actions }, index) =>
        actions.forEach((action) => applyAction(source, reminderIds[index]!, action)),
      );
      expect(source.store.getState().writeFailureCount).toBe(0);

      const target = await launchTestStore({ now: EXPORT_TIME });
      await restoreText(target, await exportText(source));

      expect(await readRecords(target.store)).toEqual(await readRecords(source.store));
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
});
