import { screen } from '@testing-library/react-native';

import { chooseRecurrence, typeText } from '../support/editorScreens';
import { listAlertTimes, pressControl } from '../support/reminderScreens';
import { renderApp } from '../support/renderApp';

test('a monthly reminder on 31 January is next due on the last day of February', async () => {
  const app = await renderApp({ now: '2027-01-31T07:00' });
  await pressControl(app, 'New reminder');
  await typeText(app, 'Title', 'Read the meter');

  await chooseRecurrence(app, 'Monthly');

  expect(screen.getByText('Next: 31 Jan · 28 Feb · 31 Mar')).toBeOnTheScreen();

  await pressControl(app, 'Save');

  expect(listAlertTimes(app).slice(0, 3)).toEqual(['2027-01-31 09:00', '2027-02-28 09:00', '2027-03-31 09:00']);
});
