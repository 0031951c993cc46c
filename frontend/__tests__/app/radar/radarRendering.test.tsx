import { fireEvent, screen } from '@testing-library/react-native';

import { DATA_SET_SIZES, generateRecords } from '../../../benchmarks/dataSets';
import { ListRow } from '../../../components/ListRow';
import { buildRadar } from '../../../domain/radar/buildRadar';
import { restoreBackup } from '../../../store/restoreActions';
import { listRowLabels, pressControl, renderWithReminders } from '../../support/reminderScreens';
import { renderApp } from '../../support/renderApp';

jest.mock('../../../components/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('../../../components/ListRow').ListRow),
}));

const MAX_MOUNTED_ROW_COUNT = 40;

function listRenderedTitles() {
  return [...new Set(jest.mocked(ListRow).mock.calls.map(([{ title }]) => title))];
}

test('completing a row re-renders no other row', async () => {
  const app = await renderWithReminders([
    { title: 'Rent' },
    { title: 'Dentist', times: ['10:00'] },
    { title: 'Iron', recurrence: 'daily', times: ['11:00'] },
  ]);
  jest.mocked(ListRow).mockClear();

  await pressControl(app, 'Dentist, 10:00', 'checkbox');

  expect(listRenderedTitles()).toEqual(['Dentist']);
});

test('the heavy data set mounts a bounded number of rows', async () => {
  const app = await renderApp({ seed: (store) => restoreBackup(store, generateRecords(DATA_SET_SIZES.heavy)) });
  const state = app.store.getState();
  expect(buildRadar(state.data.reminders, state).upcoming.length).toBeGreaterThan(10 * MAX_MOUNTED_ROW_COUNT);

  await app.act(() => fireEvent.press(screen.getAllByRole('checkbox')[0]!));

  expect(listRowLabels().length).toBeGreaterThan(0);
  expect(listRowLabels().length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
