import { shouldSuggestExport } from '../../../domain/radar/shouldSuggestExport';
import { createEmptyData } from '../../../domain/records/appData';
import { DAY_MS } from '../../../domain/time/dates';
import { parseInstant } from '../../support/builders';
import { launchTestStore } from '../../support/launchTestStore';

const getInstantOfDay = (dayNumber: number) => parseInstant('07:00') + dayNumber * DAY_MS;

test.each([
  ['a reminder is 29 days old', 29, {}, false],
  ['a reminder is 30 days old', 30, {}, true],
  ['the last export is 29 days old', 39, { lastExportAt: getInstantOfDay(10) }, false],
  ['the last export is 30 days old', 40, { lastExportAt: getInstantOfDay(10) }, true],
  ['the dismissal is 29 days old', 59, { exportSuggestionDismissedAt: getInstantOfDay(30) }, false],
  ['the dismissal is 30 days old', 60, { exportSuggestionDismissedAt: getInstantOfDay(30) }, true],
])('when %s', async (_condition, dayNumber, local, expected) => {
  const app = await launchTestStore();
  app.addReminder();

  expect(shouldSuggestExport(app.store.getState().data, local, getInstantOfDay(dayNumber))).toBe(expected);
});

test('suggests nothing without records', () => {
  expect(shouldSuggestExport(createEmptyData('en'), {}, getInstantOfDay(100))).toBe(false);
});
