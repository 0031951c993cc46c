import { findGateStep } from '../../../domain/ai/aiGate';

const NOW = Date.UTC(2027, 2, 10);
const entitlement = { premium: true, expiresAt: NOW + 1, checkedAt: NOW };
const accountEmail = 'alice@example.com';
const buildUsage = (used: number, resetAt = NOW + 1) => ({ periodStart: '2027-03-01', used, limit: 30, resetAt });

test.each([
  ['a new user', {}, undefined, 'premium'],
  ['a lapsed subscriber', { entitlement: { ...entitlement, expiresAt: NOW }, accountEmail }, true, 'premium'],
  ['an unanswered declaration', { entitlement }, undefined, 'age'],
  ['a declined declaration', { entitlement, accountEmail }, false, 'age'],
  ['no account', { entitlement }, true, 'signIn'],
  ['an exhausted quota', { entitlement, accountEmail, aiUsage: buildUsage(30) }, true, 'quota'],
  ['one use left', { entitlement, accountEmail, aiUsage: buildUsage(29) }, true, null],
  ['an exhausted quota that has reset', { entitlement, accountEmail, aiUsage: buildUsage(30, NOW) }, true, null],
  ['no cached usage', { entitlement, accountEmail }, true, null],
])('%s', (_, local, ageDeclared16, expected) => {
  expect(findGateStep({ local, data: { settings: { ageDeclared16 } }, now: NOW })).toBe(expected);
});
