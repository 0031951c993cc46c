import type { QueuedFile } from '../../dev/fakeFiles';
import { serializeBackup } from '../../domain/backup/backupFormat';
import type { Settings } from '../../domain/records/settings';
import { launchTestStore } from './launchTestStore';
import { pressControl } from './reminderScreens';
import type { RenderedApp } from './renderApp';

/** Returns a backup with one reminder, `Dentist` at 09:00, and no category. Call it before `renderApp`. */
export async function createBackupFile(settings: Partial<Settings> = {}): Promise<QueuedFile> {
  const source = await launchTestStore({ now: '07:00' });
  source.addReminder({ title: 'Dentist' });
  const { data, now } = source.store.getState();
  const backupData = { ...data, categories: [], settings: { ...data.settings, ...settings } };
  return { name: 'aviso-backup.json', text: serializeBackup({ exportedAt: now, data: backupData, history: [] }) };
}

export function listReminderTitles({ store }: RenderedApp): string[] {
  return Object.values(store.getState().data.reminders).map(({ title }) => title);
}

export async function deleteAllData(app: RenderedApp): Promise<void> {
  await app.navigate('Settings');
  await pressControl(app, 'Delete all data');
  await pressControl(app, 'I understand that this can’t be undone', 'checkbox');
  await pressControl(app, 'Delete everything');
}
