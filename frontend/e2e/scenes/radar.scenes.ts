import { DAY_MS, MINUTE_MS } from '../../domain/time/dates';
import type { AppDriver } from '../support/openApp';
import { addReminder, resumeAfter, swipeFirstRow } from '../support/reminderSteps';
import type { Scene } from '../support/Scene';

const LONG_TITLE = 'Send the signed co-ownership meeting proxy form back to the building manager';

async function addMissedBill(app: AppDriver): Promise<void> {
  await addReminder(app, { title: 'Internet', recurrence: 'weekly', times: ['18:00'] });
  await resumeAfter(app, 17 * DAY_MS);
}

export const scenes: Scene[] = [
  { name: 'empty' },
  { name: 'empty-permission-undetermined', options: { permission: 'undetermined' } },
  { name: 'busy', options: { sampleData: true, premium: true } },
  { name: 'swiped', options: { sampleData: true }, steps: swipeFirstRow },
  { name: 'overdue', options: { sampleData: true }, steps: (app) => resumeAfter(app, 45 * MINUTE_MS) },
  {
    name: 'all-done',
    steps: async (app) => {
      await addReminder(app, { title: 'Yoga', recurrence: 'daily', interval: 2, times: ['12:30'] });
      await app.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'condensed-week',
    steps: async (app) => {
      const times = ['06:00', '10:00', '14:00', '18:00', '22:00'];
      await addReminder(app, { title: 'Collyre', type: 'health', recurrence: 'daily', startDate: '2027-03-11', times });
      await addReminder(app, { title: 'Internet', startDate: '2027-03-15' });
      await app.page.getByTestId('occurrence-row').last().hover();
      await app.page.mouse.wheel(0, 1000);
    },
  },
  { name: 'empty-week', steps: (app) => addReminder(app, { title: 'Yoga', startDate: '2027-05-14' }) },
  {
    name: 'paused',
    steps: async (app) => {
      const reminderId = await addReminder(app, { title: 'Yoga', recurrence: 'weekly', times: ['18:00'] });
      await addReminder(app, { title: 'Netflix', times: ['20:00'] });
      await app.evaluate(({ store, actions }, id) => actions.pauseReminder(store, id, '2027-04-01'), reminderId);
    },
  },
  {
    name: 'long-names',
    options: { premium: true },
    steps: async (app) => {
      await addReminder(app, { title: LONG_TITLE, recurrence: 'daily', interval: 30, times: ['08:00', '18:00'] });
      await addReminder(app, {
        title: 'Netflix',
        type: 'renewal',
        startDate: '2027-04-12',
        renewal: { noticePeriod: { amount: 1, unit: 'months' }, price: { amount: 1349, currency: 'EUR' } },
      });
    },
  },
  { name: 'missed', steps: addMissedBill },
  {
    name: 'missed-sheet',
    steps: async (app) => {
      await addMissedBill(app);
      await app.page.getByRole('checkbox').first().click();
    },
  },
  { name: 'permission-refused', options: { sampleData: true, permission: 'denied' } },
  {
    name: 'alerts-failed',
    options: { sampleData: true },
    steps: async (app) => {
      await app.evaluate(({ services }) => services.notifier.setSchedulingFails(true));
      await resumeAfter(app, 0);
    },
  },
  {
    name: 'time-zone-changed',
    options: { sampleData: true },
    steps: async (app) => {
      await app.evaluate(({ services }) => services.device.setTimeZone('America/Toronto'));
      await resumeAfter(app, 0);
    },
  },
  {
    name: 'export-suggestion',
    options: { sampleData: true },
    steps: (app) => app.evaluate(({ store, actions }) => actions.updateLocalState(store, { lastExportAt: undefined })),
  },
];
