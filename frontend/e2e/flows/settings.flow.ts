import assert from 'node:assert/strict';

import { deleteAllData } from '../support/backupSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton, pressRow } from '../support/pressSteps';
import { testFlow } from '../support/testFlow';

const readData = (app: AppDriver) => app.evaluate(({ store }) => store.getState().data);

testFlow(
  'a downloaded backup restores every record after all data is deleted',
  { sampleData: true, premium: true, usesBrowserServices: true },
  async (app) => {
    const { page, t } = app;
    await pressButton(app, t('settings.title'));
    await pressRow(app, t('settings.appearance.title'));
    await page.getByRole('radio', { name: t('settings.appearance.families.lavender') }).click();
    await pressButton(app, t('common.actions.back'));
    const expected = await readData(app);
    assert.equal(expected.settings.themeId, 'lavender-light');

    await pressRow(app, t('settings.data.backup'));
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(app, t('backup.export.action'))]);
    assert.equal(download.suggestedFilename(), 'aviso-backup-2027-03-10.json');
    await pressButton(app, t('common.actions.back'));
    await deleteAllData(app);
    assert.deepEqual((await readData(app)).reminders, {});

    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByRole('button', { name: t('onboarding.language.restore') }).click(),
    ]);
    await fileChooser.setFiles(await download.path());
    await pressButton(app, t('backup.restore.confirm'));
    await page.getByText(t('backup.restore.succeeded')).waitFor();
    await app.restart();

    assert.deepEqual(await readData(app), expected);
  },
);
