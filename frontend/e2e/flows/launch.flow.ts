import assert from 'node:assert/strict';

import { testFlow } from '../support/testFlow';

testFlow('records and alerts survive a restart', { sampleData: true }, async (app) => {
  const readState = (): Promise<{ reminderIds: string[]; alertIds: string[] }> =>
    app.evaluate(async ({ store, services }) => ({
      reminderIds: Object.keys(store.getState().data.reminders).sort(),
      alertIds: (await services.notifier.listScheduledIds()).sort(),
    }));
  const expected = await readState();
  assert.notEqual(expected.alertIds.length, 0);

  await app.restart();

  assert.deepEqual(await readState(), expected);
});
