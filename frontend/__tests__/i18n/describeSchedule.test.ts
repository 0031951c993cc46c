import type { ReminderDraft } from '../../domain/records/reminder';
import type { Language } from '../../domain/records/settings';
import { createFormatters } from '../../i18n/createFormatters';
import { describeAlerts } from '../../i18n/describeAlerts';
import { describeRecurrence, describeSchedule } from '../../i18n/describeSchedule';
import { getTranslator } from '../../i18n/getTranslator';
import { buildDraft, TODAY } from '../support/builders';

type Case = [Language, Partial<ReminderDraft>, string];

const DEVICE_LOCALE = {
  languageCodes: [],
  regionCode: 'GB',
  currencyCode: 'EUR',
  uses24HourClock: true,
  firstWeekday: 1,
};

function describeDraft(describeFields: typeof describeSchedule | typeof describeAlerts, [language, fields]: Case) {
  const format = createFormatters({ language, deviceLocale: DEVICE_LOCALE, today: TODAY });
  return describeFields(buildDraft(fields), getTranslator(language), format).replace(/\s/g, ' ');
}

test.each<Case>([
  ['en', {}, 'Once'],
  ['en', { recurrence: 'daily', interval: 3 }, 'Every 3 days'],
  ['en', { recurrence: 'weekly' }, 'Every week on Wednesday'],
  ['en', { recurrence: 'weekly', interval: 2, weekdays: [4, 1] }, 'Every 2 weeks on Mon, Thu'],
  ['en', { recurrence: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Monday to Friday'],
  ['en', { recurrence: 'monthly' }, 'Every month on day 10'],
  ['en', { recurrence: 'monthly', monthlyRule: 'lastDay' }, 'Every month on the last day'],
  ['en', { recurrence: 'yearly', startDate: '2020-05-14' }, 'Every year on 14 May'],
  ['en', { recurrence: 'yearly', startDate: '2028-02-29' }, 'Every year on 29 February'],
  ['fr', { recurrence: 'monthly', monthlyRule: { monthDay: 1 } }, 'Chaque mois le 1er'],
  ['es', { recurrence: 'monthly', monthlyRule: { ordinal: -1, weekday: 5 } }, 'Cada mes, el último viernes'],
])('describeRecurrence in %s of %j is "%s"', (...testCase) => {
  expect(describeDraft(describeRecurrence, testCase)).toBe(testCase[2]);
});

test.each<Case>([
  ['en', { recurrence: 'daily', times: ['20:00', '08:00'] }, 'Every day at 08:00 and 20:00'],
  ['en', { recurrence: 'daily', endDate: '2027-06-30' }, 'Every day at 09:00, until 30 June'],
  ['fr', { startDate: '2027-05-14' }, 'Vendredi 14 mai à 09:00'],
  ['fr', { recurrence: 'weekly', weekdays: [1, 4] }, 'Chaque semaine le lundi et le jeudi à 09:00'],
  ['es', { recurrence: 'daily', times: ['01:30'] }, 'Todos los días a la 01:30'],
  ['es', { recurrence: 'daily', times: ['13:00'] }, 'Todos los días a las 13:00'],
])('describeSchedule in %s of %j is "%s"', (...testCase) => {
  expect(describeDraft(describeSchedule, testCase)).toBe(testCase[2]);
});

test.each<Case>([
  ['en', { alertOffsetsMin: [] }, 'No alert'],
  ['en', { alertOffsetsMin: [0, 90, 1440] }, '1 day before, 1 h 30 min before and on time'],
  ['en', { alertRepeat: { intervalMin: 10, count: 3 } }, 'On time, then every 10 min'],
  ['fr', {}, 'À l’heure'],
])('describeAlerts in %s of %j is "%s"', (...testCase) => {
  expect(describeDraft(describeAlerts, testCase)).toBe(testCase[2]);
});
