import assert from 'node:assert/strict';

import { getFixturePath } from '../support/importSteps';
import { pressButton } from '../support/pressSteps';
import { testFlow } from '../support/testFlow';

testFlow(
  'the selected entries of a calendar file become reminders that survive a restart',
  { usesBrowserServices: true },
  async (app) => {
    const { page, t } = app;
    await pressButton(app, t('radar.empty.import'));
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByRole('button', { name: t('import.start.action') }).click(),
    ]);
    await fileChooser.setFiles(getFixturePath('google.ics'));
    await page.getByRole('checkbox', { name: /^Read the meter/ }).click();
    await pressButton(app, t('import.preview.confirm', { count: 2 }));
    await pressButton(app, t('import.done.action'));
    await page.getByText('Swimming lesson').first().waitFor();
    await app.restart();

    const titles = await app.evaluate(({ store }) =>
      Object.values(store.getState().data.reminders).map(({ title }) => title),
    );
    assert.deepEqual(titles.sort(), ['Dentist for Zoé', 'Swimming lesson']);
  },
);
