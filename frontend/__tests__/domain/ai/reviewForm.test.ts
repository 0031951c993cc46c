import type { DocumentProposal } from '../../../domain/ai/proposals';
import { createReviewSchema, toReviewedReminder, toReviewValues } from '../../../domain/ai/reviewForm';

const PROPOSAL: DocumentProposal = {
  title: 'Home insurance',
  type: null,
  date: '2027-09-01',
  dateSourceLine: null,
  time: null,
  recurrence: 'yearly',
  amount: '84.20',
  currency: 'EUR',
  amountSourceLine: null,
  notes: null,
};
const PRICE = { amount: 8420, currency: 'EUR' };

function parseProposal(fields: Partial<DocumentProposal>, locale = 'en-GB') {
  return createReviewSchema(locale).safeParse(toReviewValues({ ...PROPOSAL, ...fields }, 'CHF', locale));
}

describe.each(['en-US', 'fr-FR', 'es-ES', 'es-MX'])('amounts in %s', (locale) => {
  test.each([
    ['84.2', 'EUR', { amount: 8420, currency: 'EUR' }],
    ['1200', 'EUR', { amount: 120000, currency: 'EUR' }],
    ['1.200', 'EUR', { amount: 120, currency: 'EUR' }],
    ['1.200', 'TND', { amount: 1200, currency: 'TND' }],
    ['1500.00', 'JPY', { amount: 1500, currency: 'JPY' }],
    ['12.50', null, { amount: 1250, currency: 'CHF' }],
    [null, null, undefined],
  ])('%s %s', (amount, currency, expected) => {
    expect(parseProposal({ amount, currency }, locale)).toMatchObject({ success: true, data: { price: expected } });
  });

  test.each([
    ['84.205', 'EUR'],
    ['1.234', 'JPY'],
  ])('%s %s is refused, neither rounded nor read as thousands', (amount, currency) => {
    expect(parseProposal({ amount, currency }, locale).error?.issues).toMatchObject([{ path: ['price'] }]);
  });
});

test.each([
  [{ title: null }, 'title'],
  [{ date: null }, 'date'],
  [{ date: '0001-01-01' }, 'date'],
])('%j needs the user to enter the %s', (fields, field) => {
  expect(parseProposal(fields).error?.issues).toMatchObject([{ path: [field] }]);
});

test('a standard reminder offers its amount as an expense', () => {
  expect(toReviewedReminder(parseProposal({ time: '14:30' }).data!)).toEqual({
    draft: {
      title: 'Home insurance',
      type: 'standard',
      startDate: '2027-09-01',
      times: ['14:30'],
      recurrence: 'yearly',
    },
    offeredPrice: PRICE,
  });
});

test('a renewal holds its price', () => {
  expect(toReviewedReminder(parseProposal({ type: 'renewal' }).data!).draft.renewal).toEqual({ price: PRICE });
});

test('a proposed purchase that recurs, such as the receipt of a subscription, is a bill', () => {
  expect(parseProposal({ type: 'purchase', recurrence: 'monthly' }).data).toMatchObject({
    type: 'standard',
    recurrence: 'monthly',
  });
});

test('the date of a purchase is the end of its warranty, once', () => {
  expect(toReviewedReminder({ ...parseProposal({}).data!, type: 'purchase' }).draft).toMatchObject({
    recurrence: 'none',
    purchase: { warrantyEnd: '2027-09-01', price: PRICE },
  });
});
