import { adjustEndDate, buildTrip, tripFormSchema } from '../../../domain/lists/tripForm';
import { getTripTiming, groupTrips } from '../../../domain/lists/tripTiming';
import { createTestId, TODAY } from '../../support/builders';
import { buildItems, buildTripRecord } from '../../support/listBuilders';

const VALUES = { destination: 'Rome', startDate: '2027-03-22', endDate: '2027-03-27', sourceTripId: null };

test.each([
  ['2027-03-10', { phase: 'upcoming', daysUntilStart: 12 }],
  ['2027-03-22', { phase: 'upcoming', daysUntilStart: 0 }],
  ['2027-03-23', { phase: 'ongoing', dayNumber: 2, dayCount: 6 }],
  ['2027-03-27', { phase: 'ongoing', dayNumber: 6, dayCount: 6 }],
  ['2027-03-28', { phase: 'past' }],
])('on %s a trip from 22 to 27 March is %j', (today, expected) => {
  expect(getTripTiming(VALUES, today)).toEqual(expected);
});

test('upcoming trips are sorted soonest first, and past trips latest first', () => {
  const [june, january, today, february] = ['2027-06-01', '2027-01-01', TODAY, '2027-02-01'].map((date) =>
    buildTripRecord({ startDate: date, endDate: date }),
  );

  expect(groupTrips([june!, january!, today!, february!], TODAY)).toEqual({
    ongoing: [],
    upcoming: [today, june],
    past: [february, january],
  });
});

test('a trip under way is not grouped as upcoming', () => {
  const trip = buildTripRecord({ startDate: '2027-03-09', endDate: '2027-03-12' });

  expect(groupTrips([trip], TODAY)).toMatchObject({ ongoing: [trip], upcoming: [] });
});

test.each([
  ['a trip of one day', { endDate: '2027-03-22' }, []],
  ['an end before the start', { endDate: '2027-03-21' }, ['endDate']],
  ['a blank destination', { destination: '  ' }, ['destination']],
  ['both together', { destination: '', endDate: '2027-03-21' }, ['destination', 'endDate']],
])('the form reports the invalid fields of %s', (_name, fields, expected) => {
  const issues = tripFormSchema.safeParse({ ...VALUES, ...fields }).error?.issues ?? [];

  expect(issues.map(({ path }) => path[0])).toEqual(expected);
});

test.each([
  ['stays when it still fits', VALUES, '2027-03-25', '2027-03-27'],
  ['moves to keep the length', VALUES, '2027-04-01', '2027-04-06'],
  ['follows the first start date', { startDate: '', endDate: '' }, '2027-04-01', '2027-04-01'],
  ['stops at the last supported date', VALUES, '2199-12-30', '2199-12-31'],
])('the end date %s', (_name, dates, nextStartDate, expected) => {
  expect(adjustEndDate(dates, nextStartDate)).toBe(expected);
});

test('editing a trip never replaces its items', () => {
  const editedTrip = buildTripRecord({ items: buildItems(1, 'Hat') });
  const sourceTrip = buildTripRecord({ items: buildItems(0, 'Skis') });

  const trip = buildTrip({ ...VALUES, sourceTripId: sourceTrip.id }, editedTrip, [sourceTrip], createTestId);

  expect(trip).toEqual({ ...editedTrip, destination: 'Rome' });
});
