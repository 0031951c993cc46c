import { countRecords } from '../../../domain/backup/countRecords';
import { createEmptyData } from '../../../domain/records/appData';
import { buildCategory, buildExpense } from '../../support/builders';

test('empty data reports zero reminders and no other type', () => {
  expect(countRecords(createEmptyData('en'))).toEqual([{ type: 'reminders', count: 0 }]);
});

test('each type with records has its count', () => {
  const data = { ...createEmptyData('en'), categories: [buildCategory()], expenses: [buildExpense(), buildExpense()] };

  expect(countRecords(data)).toEqual([
    { type: 'reminders', count: 0 },
    { type: 'categories', count: 1 },
    { type: 'expenses', count: 2 },
  ]);
});
