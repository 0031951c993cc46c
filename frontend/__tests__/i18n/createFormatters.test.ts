import type { Language } from '../../domain/records/settings';
import { createFormatters } from '../../i18n/createFormatters';
import type { DeviceLocale } from '../../services/device/Device';

const REGION_CODES = { en: 'GB', fr: 'FR', es: 'ES' };

function createFormat(language: Language, overrides: Partial<DeviceLocale> = {}) {
  const deviceLocale = {
    languageCodes: [language],
    regionCode: REGION_CODES[language],
    currencyCode: 'EUR',
    uses24HourClock: true,
    firstWeekday: 1,
    ...overrides,
  };
  return createFormatters({ language, deviceLocale, today: '2027-03-10' });
}

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

describe('dates', () => {
  test.each([
    ['en', '2027-03-21', '21 March'],
    ['en', '2028-03-21', '21 March 2028'],
    ['fr', '2027-04-01', '1er avril'],
    ['fr', '2027-04-11', '11 avril'],
    ['fr', '2031-04-21', '21 avril 2031'],
    ['es', '2027-04-01', '1 de abril'],
  ] as const)('%s writes %s as "%s"', (language, date, expected) => {
    expect(createFormat(language).formatMediumDate(date)).toBe(expected);
  });

  test('French keeps the ordinal after a weekday', () => {
    expect(createFormat('fr').formatLongDate('2027-04-01')).toBe('jeudi 1er avril');
  });

  test('the region decides the order of day and month', () => {
    expect(createFormat('en', { regionCode: 'US' }).formatShortDate('2027-03-21')).toBe('Mar 21');
  });

  test('a device without a region uses the language alone', () => {
    expect(createFormat('fr', { regionCode: null }).localeTag).toBe('fr');
  });

  test.each([
    ['2027-03-08', '8 mars'],
    ['2027-03-09', 'Hier'],
    ['2027-03-10', 'Aujourd’hui'],
    ['2027-03-11', 'Demain'],
    ['2027-03-16', 'Mardi'],
    ['2027-03-17', '17 mars'],
  ])('the relative day of %s is "%s"', (date, expected) => {
    expect(createFormat('fr').formatRelativeDay(date)).toBe(expected);
  });

  test('weekday 7 is Sunday and month 1 is January', () => {
    const format = createFormat('es');

    expect([format.getWeekdayName(7), format.getMonthName(1)]).toEqual(['domingo', 'enero']);
  });

  test('weekdays are ordered from the device’s first weekday', () => {
    expect(createFormat('en', { firstWeekday: 7 }).orderedWeekdays).toEqual([7, 1, 2, 3, 4, 5, 6]);
  });
});

describe('times', () => {
  test('a 24-hour device shows the time unchanged', () => {
    expect(createFormat('en').formatTime('00:05')).toBe('00:05');
  });

  test.each([
    ['00:05', '12:05 AM'],
    ['08:00', '8:00 AM'],
    ['12:30', '12:30 PM'],
    ['23:59', '11:59 PM'],
  ])('a 12-hour device shows %s as "%s"', (time, expected) => {
    expect(normalizeSpaces(createFormat('en', { uses24HourClock: false }).formatTime(time))).toBe(expected);
  });

  test.each([
    [0, '0 min'],
    [25, '25 min'],
    [90, '1 h 30 min'],
    [1440, '1 day'],
    [4320, '3 days'],
  ])('%i minutes read "%s"', (minuteCount, expected) => {
    expect(normalizeSpaces(createFormat('en').formatMinutes(minuteCount))).toBe(expected);
  });
});

test.each([
  ['en', [], ''],
  ['en', ['a'], 'a'],
  ['fr', ['a', 'b', 'c'], 'a, b et c'],
  ['es', ['luz', 'internet'], 'luz e internet'],
  ['es', ['agua', 'hielo'], 'agua y hielo'],
] as const)('%s lists %j as "%s"', (language, items, expected) => {
  expect(createFormat(language).formatList(items)).toBe(expected);
});

test.each([
  ['en', 118740, 'EUR', '€1,187.40'],
  ['fr', 118740, 'EUR', '1 187,40 €'],
  ['fr', 1200, 'JPY', '1 200 JPY'],
  ['fr', 1200, 'TND', '1,200 TND'],
] as const)('%s writes %i minor units of %s as "%s"', (language, minorUnits, currency, expected) => {
  expect(normalizeSpaces(createFormat(language).formatMoney(minorUnits, currency))).toBe(expected);
});

test('text sorts without regard to case or accents, and numbers by value', () => {
  expect(['Zoo', 'lot 10', 'École', 'Lot 2'].sort(createFormat('fr').compareText)).toEqual([
    'École',
    'Lot 2',
    'lot 10',
    'Zoo',
  ]);
});
