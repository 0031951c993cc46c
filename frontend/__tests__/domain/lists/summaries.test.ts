import { countItemsToBuy, findNextTrip, findProcedureInProgress } from '../../../domain/lists/summaries';
import { TODAY } from '../../support/builders';
import { buildItems, buildProcedure, buildShoppingList, buildTripRecord } from '../../support/listBuilders';

test('the items to buy are the unchecked ones of every list', () => {
  const lists = [0, 1, 2].map((doneCount) => buildShoppingList({ items: buildItems(doneCount, 'a', 'b') }));

  expect(countItemsToBuy(lists)).toBe(3);
});

test('an ongoing trip comes before an upcoming one', () => {
  const trip = buildTripRecord({ startDate: '2027-03-08', endDate: TODAY });

  expect(findNextTrip([buildTripRecord(), trip], TODAY)).toEqual({ trip, daysUntilStart: -2 });
});

test('a past trip is not the next trip', () => {
  expect(findNextTrip([buildTripRecord()], '2027-03-28')).toBeUndefined();
});

test('a started procedure comes before an untouched or a finished one', () => {
  const procedures = [0, 3, 1].map((doneCount) => buildProcedure({ items: buildItems(doneCount, 'a', 'b', 'c') }));

  expect(findProcedureInProgress(procedures)).toEqual({ procedure: procedures[2], stepNumber: 2, stepCount: 3 });
});

test('a procedure without steps is not in progress', () => {
  expect(findProcedureInProgress([buildProcedure()])).toBeUndefined();
});
