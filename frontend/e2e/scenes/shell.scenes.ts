import type { Reminder } from '../../domain/records/reminder';
import type { Scene } from '../support/Scene';

export const scenes: Scene[] = [
  {
    name: 'crash',
    // Radar throws while it renders a reminder that has no fields.
    steps: (app) =>
      app.evaluate(({ store }) =>
        store.setState(({ data }) => ({ data: { ...data, reminders: { invalid: {} as Reminder } } })),
      ),
  },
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
