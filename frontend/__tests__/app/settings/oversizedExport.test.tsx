import { screen } from '@testing-library/react-native';

import { pressControl, renderWithReminders } from '../../support/reminderScreens';

jest.mock('../../../constants/limits', () => ({
  ...jest.requireActual('../../../constants/limits'),
  MAX_BACKUP_SIZE_BYTES: 4_000,
}));

async function exportReminder(notes: string) {
  const app = await renderWithReminders([{ title: 'Rent', notes }]);
  await app.navigate('Backup');
  await pressControl(app, 'Export a backup');
  return app;
}

test('an export above the restore limit is shared with a warning, and is not dated', async () => {
  // Each character takes 3 bytes, so only the size in bytes is above the limit.
  const app = await exportReminder('€'.repeat(1_000));

  expect(app.services.files.getState().sharedFiles).toHaveLength(1);
  expect(screen.getByText('This backup is too large to restore')).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('an export within the restore limit has no warning', async () => {
  await exportReminder('e'.repeat(1_000));

  expect(screen.queryByText('This backup is too large to restore')).toBeNull();
});
