import { fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DAY_MS } from '../../../domain/time/dates';
import { listRowLabels, pressControl, renderWithReminders } from '../../support/reminderScreens';

const RENT = { title: 'Rent', startDate: '2027-03-31', recurrence: 'monthly' } as const;

async function openCalendar(...args: Parameters<typeof renderWithReminders>) {
  const app = await renderWithReminders(...args);
  await pressControl(app, /^Calendar$/);
  return app;
}

function getSelectedDay() {
  return within(screen.getByTestId('month-grid')).getByRole('radio', { checked: true });
}

test('a day of the next month is labelled with its count and lists its occurrences', async () => {
  const app = await openCalendar([RENT]);

  await pressControl(app, 'Next month');
  await pressControl(app, /^Friday,? 30 April, 1 reminder$/, 'radio');

  expect(listRowLabels()).toEqual(['Rent, 09:00, Upcoming']);
});

test('a swipe to the right shows the previous month', async () => {
  const app = await openCalendar([]);

  await app.act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 0 }, { translationX: 120 }]),
  );

  expect(getSelectedDay()).toHaveAccessibleName(/ 1 February/);
});

test('Today returns from another month', async () => {
  const app = await openCalendar([]);
  await pressControl(app, 'Previous month');

  await pressControl(app, 'Today');

  expect(getSelectedDay()).toHaveAccessibleName(/^Today, Wednesday,? 10 March, No reminders$/);
});

test('the month sheet opens a month of another year', async () => {
  const app = await openCalendar([RENT]);

  await pressControl(app, /choose a month/);
  await pressControl(app, 'Increase: Year');
  await pressControl(app, 'February 2028', 'radio');

  expect(screen.getByRole('radio', { name: /29 February 2028, 1 reminder/ })).toBeOnTheScreen();
});

test('a new reminder starts on the selected day', async () => {
  const app = await openCalendar([]);
  await pressControl(app, /18 March/, 'radio');

  await pressControl(app, /^New reminder on/);
  fireEvent.changeText(screen.getByLabelText(app.t('editor.fields.title')), 'Vet');
  await pressControl(app, 'Save');

  expect(getSelectedDay()).toHaveAccessibleName(/18 March, 1 reminder/);
});

test('the selection follows today past midnight', async () => {
  const app = await openCalendar([]);

  await app.advanceTime(DAY_MS);

  expect(getSelectedDay()).toHaveAccessibleName(/^Today, Thursday,? 11 March/);
});

test('a tap on today keeps the selection following today', async () => {
  const app = await openCalendar([]);
  await pressControl(app, /^Today,/, 'radio');

  await app.advanceTime(DAY_MS);

  expect(getSelectedDay()).toHaveAccessibleName(/^Today, Thursday,? 11 March/);
});

test('the week starts on the region’s first weekday', async () => {
  const app = await openCalendar([]);

  await app.act(() => {
    app.services.device.setLocale({ ...app.services.device.getLocale(), firstWeekday: 7 });
    app.services.device.enterForeground();
  });

  expect(within(screen.getByTestId('month-grid')).getAllByRole('radio')[0]).toHaveAccessibleName(/^Sunday/);
});
