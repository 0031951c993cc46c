import { MAX_BACKUP_SIZE_BYTES } from '../../constants/limits';
import type { QueuedFile } from '../../dev/fakeFiles';
import { queueCurrentBackup } from '../support/backupSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton, pressRow } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

const WITH_DATA = { sampleData: true, premium: true } as const;

async function pressOnBackupScreen(app: AppDriver, label: string) {
  await app.navigate('Backup');
  await pressRow(app, label);
}

async function pickFile(app: AppDriver, file: QueuedFile) {
  await app.evaluate(({ services }, pick) => services.files.queuePick(pick), file);
  await pressOnBackupScreen(app, app.t('backup.restore.action'));
}

async function reviewBackup(app: AppDriver) {
  await queueCurrentBackup(app);
  await pressOnBackupScreen(app, app.t('backup.restore.action'));
}

async function restoreBackup(app: AppDriver) {
  await reviewBackup(app);
  await pressButton(app, app.t('backup.restore.confirmReplace'));
  await app.page.getByText(app.t('backup.restore.succeeded')).waitFor();
}

/** Keeps later exports and restores in their progress state. */
function blockLongTasks(app: AppDriver) {
  return app.evaluate(({ store }) => {
    store.runtime.lastExclusiveTask = new Promise(() => undefined);
  });
}

/** Pads one reminder's notes in memory only, since the browser's storage cannot hold `MAX_BACKUP_SIZE_BYTES`. */
function exceedBackupSizeLimit(app: AppDriver) {
  return app.evaluate(async ({ store, actions }, sizeBytes) => {
    await actions.writeSnapshotIfDue(store);
    const { data } = store.getState();
    const reminder = { ...Object.values(data.reminders)[0]!, notes: 'x'.repeat(sizeBytes) };
    store.setState({ data: { ...data, reminders: { ...data.reminders, [reminder.id]: reminder } } });
  }, MAX_BACKUP_SIZE_BYTES);
}

export const scenes: Scene[] = [
  { name: 'never-exported', steps: (app) => app.navigate('Backup') },
  {
    name: 'exporting',
    steps: async (app) => {
      await blockLongTasks(app);
      await pressOnBackupScreen(app, app.t('backup.export.action'));
    },
  },
  {
    name: 'export-and-snapshot-failed',
    steps: async (app) => {
      await app.evaluate(({ services, store }) => {
        services.files.setSharingFails(true);
        store.setState({ hasSnapshotFailed: true });
      });
      await pressOnBackupScreen(app, app.t('backup.export.action'));
    },
  },
  {
    name: 'export-too-large',
    options: WITH_DATA,
    steps: async (app) => {
      await exceedBackupSizeLimit(app);
      await pressOnBackupScreen(app, app.t('backup.export.action'));
      await app.page.getByText(app.t('backup.export.tooLargeTitle')).waitFor();
    },
  },
  { name: 'review', options: WITH_DATA, steps: reviewBackup },
  {
    name: 'restoring',
    options: WITH_DATA,
    steps: async (app) => {
      await reviewBackup(app);
      await blockLongTasks(app);
      await pressButton(app, app.t('backup.restore.confirmReplace'));
    },
  },
  { name: 'restored', options: WITH_DATA, steps: restoreBackup },
  {
    name: 'bring-back',
    options: WITH_DATA,
    steps: async (app) => {
      await restoreBackup(app);
      await pressRow(app, app.t('backup.replaced.action'));
    },
  },
  {
    name: 'restore-failed',
    options: WITH_DATA,
    steps: async (app) => {
      await reviewBackup(app);
      // The snapshot is written first, so that only the restore fails.
      await app.evaluate(({ store, actions }) => actions.writeSnapshotIfDue(store));
      await app.evaluate(({ services }) => services.storage.setWritesFail(true));
      await pressButton(app, app.t('backup.restore.confirmReplace'));
    },
  },
  { name: 'unreadable', steps: (app) => pickFile(app, { name: 'notes.txt', text: 'Milk' }) },
  { name: 'newer-version', steps: (app) => pickFile(app, { name: 'backup.json', text: '{"version":2}' }) },
  { name: 'too-large', steps: (app) => pickFile(app, { name: 'film.mp4', text: '', sizeBytes: 2 ** 30 }) },
  {
    name: 'picker-failed',
    steps: async (app) => {
      await app.evaluate(({ services }) => services.files.queuePick(new Error('Injected failure of pickFile')));
      await pressOnBackupScreen(app, app.t('backup.restore.action'));
    },
  },
];
