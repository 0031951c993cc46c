import { MANIFEST_KEY } from '../../store/persistence/storageKeys';
import { pressRow } from '../support/backupSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/reminderSteps';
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
