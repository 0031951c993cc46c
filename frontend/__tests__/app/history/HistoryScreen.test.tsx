import { screen } from '@testing-library/react-native';

import { commit } from '../../../store/commit';
import { deleteReminders } from '../../../store/deletionActions';
import { addReminder } from '../../../store/reminderActions';
import { buildDraft, buildHistoryRow } from '../../support/builders';
import { pressControl } from '../../support/reminderScreens';
import { renderApp } from '../../support/renderApp';

const IRON_DONE = 'Iron, 09:00 · done at 09:00, Done';
const IRON_MISSED = 'Iron, 09:00, Missed';
const RENT_SKIPPED = 'Rent, 09:00 · skipped at 09:00, Skipped';

/** Iron, in Health, was done yesterday and missed 20 days ago. Rent, uncategorised, was skipped in 2025. */
async function openHistory({ filtersByRent = false } = {}) {
  const ids = { iron: '', rent: '' };
  const app = await renderApp({
    seed: (store) => {
      const categoryId = store.getState().data.categories[0]!.id;
      ids.iron = addReminder(store, buildDraft({ title: 'Iron', categoryId, recurrence: 'daily' }))!;
      ids.rent = addReminder(store, buildDraft({ title: 'Rent', recurrence: 'monthly' }))!;
      const savedRows = [
        buildHistoryRow({ reminderId: ids.iron, title: 'Iron', date: '2027-03-09' }),
        buildHistoryRow({ reminderId: ids.iron, title: 'Iron', date: '2027-02-18', state: 'missed' }),
        buildHistoryRow({ reminderId: ids.rent, title: 'Rent', date: '2025-06-10', state: 'skipped' }),
      ];
      commit(store, () => ({ savedRows }));
    },
  });
  await app.navigate('History', filtersByRent ? { reminderId: ids.rent } : undefined);
  return { app, ids };
}

function listHistoryLabels() {
  return screen.queryAllByTestId('history-row').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

test('the period filters the rows', async () => {
  const { app } = await openHistory();
  expect(listHistoryLabels()).toEqual([IRON_DONE, IRON_MISSED]);

  await pressControl(app, /^7\sdays/, 'radio');

  expect(listHistoryLabels()).toEqual([IRON_DONE]);
});

test('a count filters by its state', async () => {
  const { app } = await openHistory();

  await pressControl(app, '1, Missed', 'checkbox');

  expect(listHistoryLabels()).toEqual([IRON_MISSED]);
});

test('a category without rows in the period offers the whole History', async () => {
  const { app } = await openHistory();
  await pressControl(app, 'Uncategorised', 'radio');
  expect(listHistoryLabels()).toEqual([]);

  await pressControl(app, 'Show all history');

  expect(listHistoryLabels().sort()).toEqual([IRON_DONE, IRON_MISSED, RENT_SKIPPED].sort());
});

test('opened for one reminder, it lists that reminder’s whole History', async () => {
  await openHistory({ filtersByRent: true });

  expect(listHistoryLabels()).toEqual([RENT_SKIPPED]);
});

test('a correction updates the counts', async () => {
  const { app } = await openHistory();

  await pressControl(app, IRON_MISSED);
  await pressControl(app, 'Done', 'radio');

  expect(screen.getByRole('checkbox', { name: '2, Done' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: '0, Missed' })).toBeOnTheScreen();
});

test('a later correction is dated as a record, not as the time of the dose', async () => {
  const { app } = await openHistory();

  await pressControl(app, IRON_MISSED);
  await pressControl(app, 'Done', 'radio');

  expect(listHistoryLabels()).toContain('Iron, 09:00 · recorded on 10 Mar, Done');
});

test('the chart has a text alternative', async () => {
  await openHistory();

  expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
    'Chart. By day, from 9 February to 10 March. Done: highest 1, 9 Mar. Missed: highest 1, 18 Feb.',
  );
});

test('a chart of months names its first and last month with their years', async () => {
  await openHistory({ filtersByRent: true });

  expect(screen.getByText('June 2025')).toBeOnTheScreen();
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

test('the rows of deleted reminders are hidden while Undo is still possible', async () => {
  const { app, ids } = await openHistory();

  await app.act(() => deleteReminders(app.store, [ids.iron, ids.rent]));

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});

test('the export holds the filtered rows only', async () => {
  const { app } = await openHistory();
  await pressControl(app, '1, Missed', 'checkbox');

  await pressControl(app, 'Export as a spreadsheet');

  expect(app.services.files.getState().sharedFiles[0]?.text.match(/\d{4}-\d\d-\d\d/g)).toEqual(['2027-02-18']);
});

test('a failed export is reported', async () => {
  const { app } = await openHistory();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  app.services.files.setSharingFails(true);

  await pressControl(app, 'Export as a spreadsheet');

  expect(screen.getByText(app.t('history.export.failed'))).toBeOnTheScreen();
});
