import { screen } from '@testing-library/react-native';

import { chooseRecurrence, typeText } from '../support/editorScreens';
import { listAlertTimes, pressControl } from '../support/reminderScreens';
import { renderApp } from '../support/renderApp';

test.each([
  ['07:00', '09:00', ['08:00', '20:00']],
  ['12:05', '13:00', ['20:00', '2027-03-11 08:00']],
  ['23:30', '00:00', ['2027-03-11 08:00', '2027-03-11 20:00']],
])(
  'at %s, a new daily reminder at 08:00 and 20:00 shows twice today and both alerts are pending',
  async (time, defaultTime, expectedAlertTimes) => {
    const app = await renderApp({ now: `2027-03-10T${time}` });
    await pressControl(app, 'New reminder');
    await typeText(app, 'Title', 'Feed the cat');
    await chooseRecurrence(app, 'Daily');
    await pressControl(app, defaultTime);
    await pressControl(app, '08:00', 'radio');
    await pressControl(app, 'Add a time');
    await pressControl(app, '20:00', 'radio');

    await pressControl(app, 'Save');

    expect(screen.getAllByRole('button', { name: /^Feed the cat, (08|20):00, (Today|Earlier)$/ })).toHaveLength(2);
    expect(listAlertTimes(app).slice(0, 2)).toEqual(expectedAlertTimes);
  },
);
