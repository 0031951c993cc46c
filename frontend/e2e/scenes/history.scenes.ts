import { createOccurrenceId } from '../../domain/occurrences/occurrenceIds';
import { DAY_MS } from '../../domain/time/dates';
import { chooseOption } from '../support/browseSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { addReminder, resumeAfter } from '../support/reminderSteps';
import type { Scene } from '../support/Scene';

function createScene(name: string, steps?: (app: AppDriver) => Promise<unknown>, sampleData = true): Scene {
  return {
    name,
    options: { sampleData },
    async steps(app) {
      await app.navigate('History');
      await steps?.(app);
    },
  };
}

const openPeriodSheet = (app: AppDriver) => chooseOption(app, app.t('history.period.custom'));
const filterMissed = (app: AppDriver) => chooseOption(app, app.t('history.states.missed'), 'checkbox');

export const scenes: Scene[] = [
  createScene('month'),
  createScene('week-with-early-completion', async (app) => {
    const slot = { date: '2027-03-20', time: '09:00' };
    const reminderId = await addReminder(app, { title: 'Garage', startDate: slot.date, times: [slot.time] });
    await app.evaluate(
      ({ store, actions }, occurrenceId) => void actions.finishOccurrence(store, occurrenceId, 'done'),
      createOccurrenceId(reminderId, slot),
    );
    await chooseOption(app, /^7/);
  }),
  createScene('missed-only', filterMissed),
  createScene('period-sheet', openPeriodSheet),
  createScene('all-time', async (app) => {
    await resumeAfter(app, 500 * DAY_MS);
    await openPeriodSheet(app);
    await pressButton(app, app.t('history.period.all'));
  }),
  {
    name: 'one-reminder',
    options: { sampleData: true },
    async steps(app) {
      const reminderId = await app.evaluate(({ store }) => Object.keys(store.getState().data.reminders)[0]);
      await app.navigate('History', { reminderId });
    },
  },
  createScene('no-matches', async (app) => {
    await chooseOption(app, await app.evaluate(({ store }) => store.getState().data.categories[1]!.name));
    await filterMissed(app);
  }),
  createScene('correction', (app) => app.page.getByTestId('history-row').first().click()),
  createScene('empty', undefined, false),
];
