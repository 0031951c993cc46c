import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/reminderScreens';
import { renderApp } from '../../support/renderApp';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

/** Restarts the sample data with an unknown state in the rows of the partition at `partitionIndex`. */
async function openHistoryWithInvalidRows(partitionIndex: number) {
  const app = await renderApp({ sampleData: true });
  const key = (await app.store.runtime.database!.listPartitionKeys()).at(partitionIndex)!;
  const { storage } = app.services;
  await app.restart(() => storage.setItem(key, storage.getItem(key)!.replaceAll('"state":"', '"state":"?')));
  await app.navigate('History');
  return app;
}

test('an invalid row on the first page opens the recovery screen', async () => {
  await openHistoryWithInvalidRows(-8);

  expect(screen.getByText('Aviso can’t read your data')).toBeOnTheScreen();
});

test('an invalid row that only the export reads opens the recovery screen', async () => {
  const app = await openHistoryWithInvalidRows(0);
  await pressControl(app, 'Custom', 'radio');
  await pressControl(app, 'All time');

  await pressControl(app, 'Export as a spreadsheet');

  expect(screen.getByText('Aviso can’t read your data')).toBeOnTheScreen();
});
