import { simulateYear } from '../simulation/simulateYear';

// `npm run simulate` runs many seeds, with shorter gaps and so more steps.
const USUAL_GAP_MIN = 10_000;

test('a year of use with kills, travel and clock changes loses no record and no alert', async () => {
  // A killed process warns about each write that it attempts.
  jest.spyOn(console, 'warn').mockImplementation();

  const { killCount, dueAlertCount } = await simulateYear(1, USUAL_GAP_MIN);

  expect(killCount).toBeGreaterThan(20);
  expect(dueAlertCount).toBeGreaterThan(500);
});
