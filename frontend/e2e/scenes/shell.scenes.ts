import type { Scene } from '../support/Scene';

export const scenes: Scene[] = [
  { name: 'first-launch', options: { onboarded: false } },
  {
    name: 'failed-write',
    options: { sampleData: true },
    steps: (app) =>
      app.evaluate(({ services, store, actions }) => {
        services.storage.setWritesFail(true);
        actions.updateSettings(store, { snoozeMin: 30 });
      }),
  },
];
