import { buildCalendarMonth } from '../../../domain/calendar/buildCalendarMonth';
import { getInitialDate, isSupportedMonth } from '../../../domain/calendar/monthNavigation';
import { toMonthNumber } from '../../../domain/time/dates';
import { saveCategory } from '../../../store/categoryActions';
import { finishOccurrence } from '../../../store/occurrenceActions';
import { TODAY, TOKYO } from '../../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../../support/launchTestStore';

function buildMonth({ store }: TestStore, date: string) {
  return buildCalendarMonth(store.getState().data, date, store.getState());
}

test('a month years ahead has its occurrences, with the 31st on the last day', async () => {
  const app = await launchTestStore();
  app.addReminder({ startDate: '2027-03-31', recurrence: 'monthly' });

  expect([...buildMonth(app, '2040-02-15').keys()]).toEqual(['2040-02-29']);
});

test('a past month shows what History recorded, and nothing before the reminder was created', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ startDate: '2027-01-06', recurrence: 'weekly' });
  finishOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), 'done');
  await app.resumeAt('2027-05-01 07:00');

  const days = [...buildMonth(app, TODAY)].map(([date, { occurrences }]) => `${date} ${occurrences[0]!.status}`);

  expect(days).toEqual(['2027-03-10 done', '2027-03-17 missed', '2027-03-24 missed', '2027-03-31 missed']);
});

test('an occurrence in another zone falls on its date in the device’s zone', async () => {
  const app = await launchTestStore();
  app.addReminder({ startDate: '2027-04-01', times: ['01:00'], timezone: TOKYO, timezoneMode: 'fixed' });

  expect([...buildMonth(app, TODAY).keys()]).toEqual(['2027-03-31']);
});

test('a day’s dots are its two rarest colours', async () => {
  const app = await launchTestStore();
  const addCategory = (color: 'teal' | 'amber') => saveCategory(app.store, { name: color, color, icon: 'tag' })!;
  app.addReminder({ categoryId: addCategory('teal'), recurrence: 'daily' });
  app.addReminder({ recurrence: 'weekly' });
  app.addReminder({ categoryId: addCategory('amber') });

  const month = buildMonth(app, TODAY);

  expect(month.get(TODAY)?.dotColors).toEqual(['amber', null]);
  expect(month.get('2027-03-11')?.dotColors).toEqual(['teal']);
});

test.each([
  ['2027-03-25', TODAY],
  ['2027-04-25', '2027-04-01'],
  ['2026-03-25', '2026-03-01'],
])('the month of %s opens on %s', (date, expected) => {
  expect(getInitialDate(toMonthNumber(date), TODAY)).toBe(expected);
});

test.each([
  ['1899-12-31', false],
  ['1900-01-01', true],
  ['2199-12-31', true],
  ['2200-01-01', false],
])('the month of %s is supported: %s', (date, expected) => {
  expect(isSupportedMonth(toMonthNumber(date))).toBe(expected);
});
