import { addRowToIndex } from '../../../domain/history/historyIndex';
import { resolvePeriod, setRangeBound, type HistoryPeriod } from '../../../domain/history/historyPeriod';
import { EMPTY_HISTORY, type HistoryIndex } from '../../../domain/history/HistoryReader';
import { createHistoryScope } from '../../../domain/history/historyScope';
import { layoutBars } from '../../../domain/history/layoutBars';
import { listHistoryPage } from '../../../domain/history/listHistoryPage';
import { summarizeHistory } from '../../../domain/history/summarizeHistory';
import { FINISHED_STATES, type HistoryRow } from '../../../domain/records/historyRow';
import { addDays } from '../../../domain/time/dates';
import { buildHistoryRow, formatDateTime, parseDateTime, TODAY } from '../../support/builders';
import { createRandom } from '../../support/seededRandom';

const MONDAY = 1;
const SUNDAY = 7;
const ALL_TIME: HistoryPeriod = { type: 'all' };

function buildRow(dateTime: string, fields: Partial<HistoryRow> = {}) {
  return buildHistoryRow({ reminderId: 'included', ...parseDateTime(dateTime), ...fields });
}

/** The scope holds the reminder `included` only. `readDates` records each partition that is read. */
function createQuery(rows: HistoryRow[], period: HistoryPeriod) {
  const index: HistoryIndex = {};
  for (const row of rows) if (row.reminderId === 'included') addRowToIndex(index, row);
  const readDates: string[] = [];
  const listRows = (date: string) => {
    readDates.push(date);
    return rows.filter((row) => row.date === date);
  };
  const scope = createHistoryScope({ ...EMPTY_HISTORY, getIndex: () => index, listRows }, ['included']);
  const ranges = resolvePeriod(period, scope, TODAY);
  return {
    readDates,
    summarize: (firstWeekday = MONDAY) => summarizeHistory(scope, ranges, firstWeekday),
    listRows: (minScanCount = Infinity, state: HistoryRow['state'] | null = null) =>
      listHistoryPage(scope, { range: ranges.rowRange, state }, minScanCount).days.flatMap((day) => day.rows),
  };
}

describe('rows', () => {
  test('7 days are today and the six days before, latest first', () => {
    const rows = ['2027-03-03 09:00', '2027-03-04 09:00', '08:00', '11:00'].map((dateTime) => buildRow(dateTime));

    const listedRows = createQuery(rows, { type: 'recent', dayCount: 7 }).listRows();

    expect(listedRows.map(formatDateTime)).toEqual(['11:00', '08:00', '2027-03-04 09:00']);
  });

  test('a page ends with a whole day and reads no older partition', () => {
    const rows = ['2022-01-01 09:00', '2024-06-01 08:00', '2024-06-01 20:00', '09:00'].map((text) => buildRow(text));
    const query = createQuery(rows, ALL_TIME);

    expect(query.listRows(2)).toHaveLength(3);
    expect(query.readDates).toEqual([TODAY, '2024-06-01']);
  });

  test('a state filter reads only the months that have that state', () => {
    const query = createQuery([buildRow('2025-05-05 09:00', { state: 'missed' }), buildRow('09:00')], ALL_TIME);

    expect(query.listRows(50, 'missed').map(formatDateTime)).toEqual(['2025-05-05 09:00']);
    expect(query.readDates).toEqual(['2025-05-05']);
  });

  test('a page of a rare state ends at the first match after it has read its size in partitions', () => {
    const rows = Array.from({ length: 28 }, (_, index) =>
      buildRow(`${addDays('2027-02-28', -index)} 09:00`, { state: index % 7 === 6 ? 'missed' : 'done' }),
    );
    const query = createQuery(rows, ALL_TIME);

    expect(query.listRows(10, 'missed').map(({ date }) => date)).toEqual(['2027-02-22', '2027-02-15']);
    expect(query.readDates).toHaveLength(14);
  });

  test('an occurrence finished ahead of its date is listed and counted, outside the chart', () => {
    const query = createQuery([buildRow('2028-06-01 09:00')], { type: 'recent', dayCount: 7 });

    expect(query.listRows()).toHaveLength(1);
    expect(query.summarize()).toMatchObject({ totals: { done: 1 }, aheadCount: 1 });
  });
});

describe('summary', () => {
  test.each([
    [31, 'day', 31],
    [32, 'week', 6],
    [365, 'month', 13],
    [1826, 'year', 6],
  ])('%i days are charted by %s in %i bars', (dayCount, expectedUnit, expectedBucketCount) => {
    const { unit, buckets } = createQuery([], { type: 'recent', dayCount }).summarize();

    expect([unit, buckets.length]).toEqual([expectedUnit, expectedBucketCount]);
  });

  test.each([
    [MONDAY, '2027-03-08'],
    [SUNDAY, '2027-03-07'],
  ])('with first weekday %i, the last week starts on %s', (firstWeekday, expectedDate) => {
    const { buckets } = createQuery([], { type: 'recent', dayCount: 90 }).summarize(firstWeekday);

    expect(buckets.at(-1)).toMatchObject({ fromDate: expectedDate, toDate: TODAY });
  });

  test('all time starts on the date of the oldest row', () => {
    expect(createQuery([buildRow('2027-01-30 09:00')], ALL_TIME).summarize().buckets[0]?.fromDate).toBe('2027-01-30');
  });

  test('whole months are counted without reading their partitions', () => {
    const query = createQuery([buildRow('2022-04-15 09:00'), buildRow('2027-02-28 09:00')], ALL_TIME);

    expect(query.summarize().totals.done).toBe(2);
    expect(query.readDates).toEqual([]);
  });

  test('the counts and the rows of any range equal a plain filter of all rows', () => {
    const random = createRandom(7);
    const pickDate = () => addDays(TODAY, random.nextInteger(-1500, 60));
    const rows = Array.from({ length: 400 }, () =>
      buildRow(`${pickDate()} 09:00`, {
        reminderId: random.pickElement(['included', 'excluded']),
        state: random.pickElement([...FINISHED_STATES]),
      }),
    );

    for (let runIndex = 0; runIndex < 60; runIndex++) {
      const fromDate = pickDate();
      const toDate = addDays(fromDate, random.nextInteger(0, random.pickElement([30, 90, 1500])));
      const query = createQuery(rows, { type: 'dates', range: { fromDate, toDate } });
      for (const state of FINISHED_STATES) {
        const expectedCount = rows.filter(
          (row) => row.reminderId === 'included' && row.state === state && row.date >= fromDate && row.date <= toDate,
        ).length;
        expect(query.summarize().totals[state]).toBe(expectedCount);
        expect(query.listRows(Infinity, state)).toHaveLength(expectedCount);
      }
    }
  });
});

test.each([
  ['fromDate', '2027-03-05', { fromDate: '2027-03-05', toDate: TODAY }],
  ['fromDate', '2027-04-01', { fromDate: '2027-04-01', toDate: '2027-04-01' }],
  ['toDate', '2027-02-01', { fromDate: '2027-02-01', toDate: '2027-02-01' }],
] as const)('setting %s to %s keeps the range in order', (bound, date, expected) => {
  expect(setRangeBound({ fromDate: '2027-03-01', toDate: TODAY }, bound, date)).toEqual(expected);
});

test('one missed dose among thousands stays visible, inside the chart', () => {
  const bucket = { fromDate: TODAY, toDate: TODAY, counts: { done: 5_000, skipped: 1, missed: 1 } };

  const missedSegment = layoutBars([bucket], FINISHED_STATES, { width: 300, height: 76 }).segments.at(-1)!;

  expect(missedSegment.height).toBeGreaterThanOrEqual(5);
  expect(missedSegment.y).toBeGreaterThanOrEqual(0);
});
