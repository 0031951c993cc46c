import { screen } from '@testing-library/react-native';

import { deleteAllData } from '../support/backupScreens';
import { listAlertTimes, pressControl } from '../support/reminderScreens';
import { renderApp } from '../support/renderApp';
import { readRecords } from '../support/storedRecords';

test('every record and alert matches the original after an export, a deletion and a restore', async () => {
  const app = await renderApp({ sampleData: true, premium: true, themeId: 'peach-dark' });
  const expectedRecords = await readRecords(app.store);
  const expectedAlertTimes = listAlertTimes(app);
  expect(expectedRecords.rows).not.toEqual([]);

  await app.navigate('Backup');
  await pressControl(app, 'Export a backup');
  await deleteAllData(app);
  expect(await readRecords(app.store)).toMatchObject({ data: { expenses: [], trips: [] }, rows: [] });
  expect(listAlertTimes(app)).toEqual([]);

  app.services.files.queuePick(app.services.files.getState().sharedFiles[0]!);
  await pressControl(app, 'I have a backup');
  await pressControl(app, 'Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  await app.restart();

  expect(await readRecords(app.store)).toEqual(expectedRecords);
  expect(listAlertTimes(app)).toEqual(expectedAlertTimes);
});
