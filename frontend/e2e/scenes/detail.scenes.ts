import { randomUUID } from 'node:crypto';

import type { Reminder } from '../../domain/records/reminder';
import { DAY_MS, HOUR_MS } from '../../domain/time/dates';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { addReminder, resumeAfter } from '../support/reminderSteps';
import type { Scene } from '../support/Scene';

/** The sample reminders' titles depend on the language, so they are found by their fields. */
const SAMPLES = {
  vitamin: ({ health }: Reminder) => health?.instructions !== undefined,
  dentist: ({ notes }: Reminder) => notes !== undefined,
  canteen: ({ recurrence, times }: Reminder) => recurrence === 'monthly' && times[0] === '18:00',
  insurance: ({ type }: Reminder) => type === 'renewal',
  washer: ({ type }: Reminder) => type === 'purchase',
};

type Steps = (app: AppDriver, reminderId: string) => Promise<unknown>;

function createScene(name: string, sample: keyof typeof SAMPLES, steps?: Steps): Scene {
  return {
    name,
    options: { sampleData: true, premium: true },
    async steps(app) {
      const reminders = await app.evaluate(({ store }) => Object.values(store.getState().data.reminders));
      const reminderId = reminders.find(SAMPLES[sample])!.id;
      await app.navigate('ReminderDetail', { reminderId });
      await steps?.(app, reminderId);
    },
  };
}

function pressHeroButton(app: AppDriver, action: 'done' | 'snooze'): Promise<void> {
  return pressButton(app, new RegExp(`^${app.t(`occurrences.actions.${action}`)}\\s?:`));
}

async function chooseMenuAction(app: AppDriver, action: 'move' | 'pause' | 'end'): Promise<void> {
  await pressButton(app, app.t('common.actions.more'));
  await pressButton(app, app.t(`detail.menu.${action}`));
}

async function openLongReminder(app: AppDriver): Promise<void> {
  const reminderId = await addReminder(app, {
    title: 'Send the signed co-ownership meeting proxy form back to the building manager',
    checklist: Array.from({ length: 200 }, (_, index) => ({
      id: randomUUID(),
      text: `Page ${index + 1}`,
      done: false,
    })),
  });
  await app.navigate('ReminderDetail', { reminderId });
}

async function openReminderWithoutDates(app: AppDriver): Promise<void> {
  const dates = { startDate: '2027-03-01', endDate: '2027-03-05' };
  const reminderId = await addReminder(app, { title: 'Yoga', recurrence: 'daily', ...dates });
  await app.navigate('ReminderDetail', { reminderId });
}

async function openLongChecklist(app: AppDriver): Promise<void> {
  await openLongReminder(app);
  await pressButton(app, new RegExp(`^${app.t('detail.showAllItems')}`));
  await app.page.getByRole('checkbox', { name: 'Page 2', exact: true }).last().click();
}

export const scenes: Scene[] = [
  createScene('pending', 'dentist'),
  createScene('health', 'vitamin'),
  createScene('renewal', 'insurance', (app) =>
    app.page.getByTestId('detail-screen').getByRole('checkbox').first().click(),
  ),
  createScene('purchase', 'washer'),
  createScene('overdue', 'canteen'),
  createScene('missed', 'canteen', (app) => resumeAfter(app, 70 * DAY_MS)),
  createScene('snoozed', 'canteen', async (app) => {
    await pressHeroButton(app, 'snooze');
    await pressButton(app, /^30/);
  }),
  createScene('finished', 'dentist', (app) => pressHeroButton(app, 'done')),
  createScene('finished-in-series', 'vitamin', (app) => pressHeroButton(app, 'done')),
  createScene('history', 'vitamin', ({ page, t }) =>
    page.getByRole('button', { name: t('detail.history.seeAll') }).scrollIntoViewIfNeeded(),
  ),
  createScene('paused', 'vitamin', (app, reminderId) =>
    app.evaluate(({ store, actions }, id) => actions.pauseReminder(store, id, '2027-04-01'), reminderId),
  ),
  createScene('ended', 'vitamin', (app, reminderId) =>
    app.evaluate(({ store, actions }, id) => actions.endReminder(store, id), reminderId),
  ),
  createScene('ended-overdue', 'canteen', (app, reminderId) =>
    app.evaluate(({ store, actions }, id) => actions.endReminder(store, id), reminderId),
  ),
  { name: 'no-dates', steps: openReminderWithoutDates },
  createScene('deleted', 'dentist', (app, reminderId) =>
    app.evaluate(({ store, actions }, id) => actions.deleteReminders(store, [id]), reminderId),
  ),
  { name: 'long-content', steps: openLongReminder },
  { name: 'checklist-sheet', steps: openLongChecklist },
  createScene('menu-sheet', 'vitamin', (app) => pressButton(app, app.t('common.actions.more'))),
  createScene('snooze-sheet', 'vitamin', (app) => pressHeroButton(app, 'snooze')),
  createScene('move-sheet', 'canteen', (app) => chooseMenuAction(app, 'move')),
  createScene('move-refused-sheet', 'canteen', async (app) => {
    await resumeAfter(app, 7 * HOUR_MS);
    await chooseMenuAction(app, 'move');
    await pressButton(app, app.t('detail.move.confirm'));
  }),
  createScene('pause-sheet', 'vitamin', (app) => chooseMenuAction(app, 'pause')),
  createScene('end-sheet', 'vitamin', (app) => chooseMenuAction(app, 'end')),
  createScene('correction-sheet', 'dentist', async (app) => {
    await pressHeroButton(app, 'done');
    await pressButton(app, app.t('detail.hero.correct'));
  }),
];
