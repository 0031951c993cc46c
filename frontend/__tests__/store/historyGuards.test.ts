import { historyRowSchema } from '../../domain/records/historyRow';
import { isHistoryIndex, isPartition } from '../../store/persistence/historyGuards';
import { buildHistoryRow, createTestId } from '../support/builders';

const ROW = buildHistoryRow({
  reminderId: createTestId(),
  doseLabel: '1 tablet',
  checklist: [{ text: 'With water', done: true }],
});
const SUMMARY = { days: [9, 10], done: 1, skipped: 0, missed: 1 };
const JSON_VALUES = [undefined, null, true, 1.5, {}, [], [null], [{ text: 'With water' }]];

describe('isPartition', () => {
  test('accepts a row with every optional field', () => {
    expect(isPartition([ROW])).toBe(true);
  });

  test.each(Object.keys(historyRowSchema.shape))('agrees with historyRowSchema on the type of %s', (field) => {
    const rows = JSON_VALUES.map((value) => ({ ...ROW, [field]: value }));

    expect(rows.map((row) => isPartition([row]))).toEqual(rows.map((row) => historyRowSchema.safeParse(row).success));
  });

  test.each([{ date: '10/03/2027' }, { time: '24:00' }, { state: 'pending' }])('rejects a row with %j', (fields) => {
    expect(isPartition([ROW, { ...ROW, ...fields }])).toBe(false);
  });

  test.each([[null], [ROW], [[null]]])('rejects a value that is not an array of rows (case %#)', (value) => {
    expect(isPartition(value)).toBe(false);
  });
});

describe('isHistoryIndex', () => {
  test('accepts summaries by month', () => {
    expect(isHistoryIndex({ '2027-03': SUMMARY })).toBe(true);
  });

  test.each([{ days: [] }, { days: ['9'] }, { days: null }, { done: '1' }, { skipped: 0.5 }, { missed: undefined }])(
    'rejects a summary with %o',
    (fields) => {
      expect(isHistoryIndex({ '2027-03': { ...SUMMARY, ...fields } })).toBe(false);
    },
  );

  test.each([[null], [[SUMMARY]], [{ '2027-03': null }]])('rejects %j', (value) => {
    expect(isHistoryIndex(value)).toBe(false);
  });
});
