import type { ReminderDraft } from '../../domain/records/reminder';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { addReminder } from '../support/reminderSteps';
import type { Scene } from '../support/Scene';

const FREE = { sampleData: true };
const PREMIUM = { sampleData: true, premium: true };

const HEALTH: Partial<ReminderDraft> = {
  title: 'Vitamin D',
  type: 'health',
  recurrence: 'daily',
  times: ['08:00', '20:00'],
  health: { doseLabel: '1 capsule' },
};
const RENEWAL: Partial<ReminderDraft> = {
  title: 'Home insurance',
  type: 'renewal',
  startDate: '2027-09-01',
  recurrence: 'yearly',
  renewal: { noticePeriod: { amount: 3, unit: 'months' }, price: { amount: 28_450, currency: 'EUR' } },
};
const PURCHASE: Partial<ReminderDraft> = {
  title: 'Dishwasher',
  type: 'purchase',
  startDate: '2029-03-06',
  purchase: {
    store: 'Maison Lenoir',
    price: { amount: 54_900, currency: 'EUR' },
    purchaseDate: '2027-03-06',
    warrantyEnd: '2029-03-06',
  },
};

/** Opens the Editor on `draft`, then presses the buttons whose names start with `getLabels`' results. */
function createScene(
  name: string,
  draft: Partial<ReminderDraft>,
  getLabels: (t: AppDriver['t']) => string[] = () => [],
  options: Scene['options'] = FREE,
): Scene {
  return {
    name,
    options,
    async steps(app) {
      await app.navigate('Editor', { draft });
      for (const label of getLabels(app.t)) await pressButton(app, new RegExp(`^${label}`));
    },
  };
}

export const scenes: Scene[] = [
  createScene('new', {}),
  createScene('health', HEALTH),
  createScene('renewal', RENEWAL, undefined, PREMIUM),
  createScene('purchase', PURCHASE, undefined, PREMIUM),
  createScene('cancellation-passed', { ...RENEWAL, startDate: '2027-04-01' }, undefined, PREMIUM),
  createScene('invalid', { recurrence: 'weekly', endDate: '2027-03-01' }, (t) => [t('common.actions.save')]),
  createScene('dose-too-long', { ...HEALTH, health: { doseLabel: '1 capsule, '.repeat(8) } }, (t) => [
    t('common.actions.save'),
  ]),
  createScene('past-without-alert', {
    title: 'Return the library books',
    startDate: '2027-03-08',
    alertOffsetsMin: [],
  }),
  createScene('repeats-weekly', { title: 'Swimming', recurrence: 'weekly', interval: 2, weekdays: [1, 4] }, (t) => [
    t('editor.fields.repeats'),
  ]),
  createScene(
    'repeats-monthly',
    { title: 'Book club', recurrence: 'monthly', monthlyRule: { ordinal: 2, weekday: 3 } },
    (t) => [t('editor.fields.repeats')],
  ),
  createScene('repeats-month-day', { title: 'Rent', recurrence: 'monthly', startDate: '2027-03-31' }, (t) => [
    t('editor.fields.repeats'),
  ]),
  createScene('alerts', { ...HEALTH, alertOffsetsMin: [0, 10], alertRepeat: { intervalMin: 10, count: 3 } }, (t) => [
    t('editor.fields.alerts'),
  ]),
  createScene('custom-alert', HEALTH, (t) => [t('editor.fields.alerts'), t('editor.alerts.custom')]),
  createScene('time', { title: 'Yoga', times: ['18:00'] }, (t) => [`${t('editor.fields.time')},`]),
  createScene('time-typed', { title: 'Yoga', times: ['18:00'] }, (t) => [
    `${t('editor.fields.time')},`,
    t('common.timePicker.useKeyboard'),
  ]),
  createScene('date', { title: 'Yoga' }, (t) => [`${t('editor.fields.date')},`]),
  createScene('category', HEALTH, (t) => [t('editor.fields.category')]),
  createScene('checklist', HEALTH, (t) => [t('checklist.title')]),
  createScene('time-zone', { title: 'Call with the team' }, (t) => [t('editor.fields.timeZone')]),
  createScene('notice-period', RENEWAL, (t) => [t('editor.fields.noticePeriod')], PREMIUM),
  createScene('health-privacy', HEALTH, (t) => [t('common.actions.save')], {}),
  createScene('expense-offer', RENEWAL, (t) => [t('common.actions.save')], PREMIUM),
  createScene('discard', HEALTH, (t) => [t('common.actions.close')]),
  createScene('saved', { title: 'Call the plumber' }, (t) => [t('common.actions.save')]),
  {
    name: 'dropped-details',
    async steps(app) {
      await app.navigate('Editor', { draft: { ...HEALTH, recurrence: 'weekly' } });
      await app.page.getByRole('radio', { name: app.t('editor.types.standard') }).click();
    },
  },
  {
    name: 'invalid-warranty',
    options: PREMIUM,
    async steps(app) {
      const purchase = { ...PURCHASE.purchase, warrantyEnd: '2027-03-01' };
      await app.navigate('Editor', { draft: { ...PURCHASE, purchase } });
      await pressButton(app, app.t('common.actions.save'));
    },
  },
  { name: 'deleted', steps: (app) => app.navigate('Editor', { reminderId: '00000000-0000-4000-8000-000000000000' }) },
  {
    name: 'read-only',
    options: { premium: 'expired' },
    async steps(app) {
      await app.navigate('Editor', { reminderId: await addReminder(app, RENEWAL) });
    },
  },
];
