import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { QueuedFile } from '../../dev/fakeFiles';
import type { AppDriver } from './openApp';
import { pressButton } from './pressSteps';

export function getFixturePath(name: string): string {
  return path.join(__dirname, '../../__tests__/fixtures/import', name);
}

export function readFixture(name: string): QueuedFile {
  return { name, text: readFileSync(getFixturePath(name), 'utf8') };
}

export async function pickImportFile(app: AppDriver, file: QueuedFile): Promise<void> {
  await app.evaluate(({ services }, pick) => services.files.queuePick(pick), file);
  await app.navigate('Import');
  await pressButton(app, app.t('import.start.action'));
}
