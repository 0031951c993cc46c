import assert from 'node:assert/strict';

import { testFlow } from '../support/testFlow';

testFlow('a typed phrase becomes a reminder that survives a restart', {}, async (app) => {
  const { page, t } = app;
  await page.getByRole('button', { name: t('radar.quickAdd') }).click();
  await page.getByRole('textbox', { name: t('quickAdd.field') }).pressSequentially('feed the cat every day at 8pm');
  await page.getByRole('button', { name: t('quickAdd.review') }).click();

  await page.getByRole('button', { name: t('editor.times.add') }).click();
  await page.getByRole('radio', { name: '08:00' }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('editor.fields.category')}`) }).click();
  await page.getByRole('radio', { name: t('app.defaultCategories.home') }).click();
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await page.getByText('Saved. Next: Today 20:00').waitFor();

  await app.restart();

  const reminders = await app.evaluate(({ store }) => {
    const { reminders: remindersById, categories } = store.getState().data;
    return Object.values(remindersById).map(({ title, recurrence, times, categoryId }) => {
      return { title, recurrence, times, category: categories.find(({ id }) => id === categoryId)?.name };
    });
  });
  assert.deepEqual(reminders, [
    { title: 'feed the cat', recurrence: 'daily', times: ['08:00', '20:00'], category: 'Home' },
  ]);
});
