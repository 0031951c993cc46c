import { chooseOption, openTab } from '../support/browseSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { addReminder } from '../support/reminderSteps';
import type { Scene } from '../support/Scene';

function createScene(
  name: string,
  steps?: (app: AppDriver) => Promise<unknown>,
  options: Scene['options'] = {},
): Scene {
  return {
    name,
    // Without Premium, a Premium theme falls back to a free one.
    options: { sampleData: true, premium: true, ...options },
    async steps(app) {
      await openTab(app, 'calendar');
      await steps?.(app);
    },
  };
}

const HOURLY_TIMES = Array.from({ length: 12 }, (_, index) => `${index + 10}:00`);

export const scenes: Scene[] = [
  createScene('today'),
  createScene('past-day', async (app) => {
    await pressButton(app, app.t('calendar.previousMonth'));
    await chooseOption(app, /\b17\b/);
  }),
  createScene(
    'dense-month',
    (app) => addReminder(app, { title: 'Collyre', recurrence: 'daily', times: HOURLY_TIMES }),
    {
      now: '2027-09-01T07:00',
    },
  ),
  createScene('month-sheet', (app) => pressButton(app, /^2027/)),
  createScene('empty', undefined, { sampleData: false }),
];
