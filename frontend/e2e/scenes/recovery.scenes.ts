import { MANIFEST_KEY } from '../../store/persistence/storageKeys';
import type { AppDriver } from '../support/openApp';
import { pressButton, pressRow } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

async function restartWithManifest(app: AppDriver, manifest: string) {
  await app.evaluate(({ services }, { key, value }) => services.storage.setItem(key, value), {
    key: MANIFEST_KEY,
    value: manifest,
  });
  await app.restart();
}

async function restartWithCorruptStorage(app: AppDriver) {
  await app.evaluate(({ store, actions }) => actions.writeSnapshotIfDue(store));
  await restartWithManifest(app, '{');
}

async function restartWithCorruptSnapshot(app: AppDriver) {
  await app.evaluate(({ store, actions }) => actions.writeSnapshotIfDue(store));
  await app.evaluate(({ services }) => services.snapshotFile.corrupt());
  await restartWithManifest(app, '{');
  await app.page.getByText(app.t('recovery.snapshot.unreadable')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'with-snapshot', options: { sampleData: true }, steps: restartWithCorruptStorage },
  {
    name: 'snapshot-review',
    options: { sampleData: true },
    steps: async (app) => {
      await restartWithCorruptStorage(app);
      await pressRow(app, app.t('recovery.snapshot.title'));
    },
  },
  { name: 'snapshot-unreadable', options: { sampleData: true }, steps: restartWithCorruptSnapshot },
  {
    name: 'snapshot-newer-version',
    steps: async (app) => {
      await app.evaluate(({ services }) => services.snapshotFile.write('{"version":2}'));
      await restartWithManifest(app, '{"version":2}');
      await app.page.getByText(app.t('recovery.snapshot.newerVersion')).waitFor();
    },
  },
  { name: 'without-snapshot', steps: restartWithCorruptStorage },
  {
    name: 'reset',
    steps: async (app) => {
      await restartWithCorruptStorage(app);
      await pressButton(app, app.t('recovery.reset.action'));
    },
  },
  { name: 'newer-version', steps: (app) => restartWithManifest(app, '{"version":2}') },
];
