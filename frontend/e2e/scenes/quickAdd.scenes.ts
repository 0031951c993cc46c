import type { AppDriver } from '../support/openApp';
import type { Scene } from '../support/Scene';

function createScene(name: string, getPhrase: (t: AppDriver['t']) => string): Scene {
  return {
    name,
    options: { sampleData: true },
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('radar.quickAdd') }).click();
      await page.getByRole('textbox', { name: t('quickAdd.field') }).fill(getPhrase(t));
    },
  };
}

export const scenes: Scene[] = [
  createScene('empty', () => ''),
  createScene('recognised', (t) => t('quickAdd.examples.bill')),
  createScene(
    'several-lines',
    () => 'take Emma to the swimming pool every other Monday and Thursday at 5pm until June',
  ),
  createScene('no-date', () => 'read The 5th Wave'),
  createScene('past-date', () => 'passport 1 March 2027'),
  createScene('too-long', () => 'call the town hall about the parking permit '.repeat(7)),
];
