import { getFeatureAccess, getPremiumStatus } from '../../../domain/premium/access';
import { resolveThemeId } from '../../../domain/premium/entitlement';
import { createEmptyData } from '../../../domain/records/appData';
import { buildExpense } from '../../support/builders';

const NOW = 1_000;
const EMPTY_DATA = createEmptyData('en');

test.each([
  [undefined, 'free'],
  [{ premium: false, checkedAt: 0 }, 'free'],
  [{ premium: true, checkedAt: 0 }, 'active'],
  [{ premium: true, expiresAt: NOW + 1, checkedAt: 0 }, 'active'],
  [{ premium: true, expiresAt: NOW, checkedAt: 0 }, 'lapsed'],
  [{ premium: false, expiresAt: NOW - 1, checkedAt: NOW }, 'lapsed'],
])('the entitlement %j is %s', (entitlement, expected) => {
  expect(getPremiumStatus(entitlement, NOW)).toBe(expected);
});

test.each([
  ['trips', 'active', 'full'],
  ['expenses', 'lapsed', 'readOnly'],
  ['expenses', 'free', 'readOnly'],
  ['trips', 'lapsed', 'locked'],
  ['briefing', 'lapsed', 'locked'],
  ['scan', 'free', 'locked'],
] as const)('with one expense stored, %s for a %s user is %s', (feature, status, expected) => {
  expect(getFeatureAccess(feature, status, { ...EMPTY_DATA, expenses: [buildExpense()] })).toBe(expected);
});

test.each([
  ['blue-light', 'green-light'],
  ['blue-dark', 'green-dark'],
  ['lavender-dark', 'pink-dark'],
  ['peach-light', 'pink-light'],
  ['pink-dark', 'pink-dark'],
] as const)('without Premium, %s shows as %s', (themeId, expected) => {
  const settings = { ...EMPTY_DATA.settings, themeId, followsSystemAppearance: false };

  expect(resolveThemeId(settings, 'light', false)).toBe(expected);
});
