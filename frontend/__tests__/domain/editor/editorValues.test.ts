import { listDroppedDetails, toEditorValues, type EditorValues } from '../../../domain/editor/editorValues';
import { validateEditorValues } from '../../../domain/editor/validateEditorValues';
import type { ReminderDraft } from '../../../domain/records/reminder';
import { buildChecklist, buildDraft, createTestId, TOKYO } from '../../support/builders';

const LOCALE = 'fr-FR';
const PRICE = { amount: 120_050, currency: 'EUR' };

function buildValues(values: Partial<EditorValues> = {}, fields: Partial<ReminderDraft> = {}): EditorValues {
  return { ...toEditorValues(buildDraft(fields), 'EUR', LOCALE), ...values };
}

test.each<Partial<ReminderDraft>>([
  { categoryId: createTestId(), notes: 'Line 1\nLine 2', checklist: buildChecklist('Keys') },
  { recurrence: 'weekly', interval: 2, weekdays: [1, 4], endDate: '2027-06-30' },
  { recurrence: 'monthly', monthlyRule: { ordinal: -1, weekday: 5 }, timezone: TOKYO, timezoneMode: 'fixed' },
  { alertOffsetsMin: [0, 90], alertRepeat: { intervalMin: 5, count: 12 } },
  { type: 'health', recurrence: 'daily', times: ['08:00', '20:00'], health: { doseLabel: '5 mg' } },
  { type: 'renewal', renewal: { noticePeriod: { amount: 3, unit: 'months' }, price: PRICE } },
  {
    type: 'purchase',
    purchase: { store: 'Lenoir', price: PRICE, purchaseDate: '2027-03-01', warrantyEnd: '2029-03-01' },
  },
])('an unchanged form saves the draft that it opened with: %j', (fields) => {
  expect(validateEditorValues(buildValues({}, fields), LOCALE)).toEqual({ status: 'valid', draft: buildDraft(fields) });
});

test('texts are trimmed, and blank ones are absent', () => {
  const values = buildValues({ title: '  Rent ', notes: ' \n', type: 'health', doseLabel: ' ' });

  expect(validateEditorValues(values, LOCALE)).toEqual({
    status: 'valid',
    draft: buildDraft({ title: 'Rent', type: 'health' }),
  });
});

test('a schedule that is not daily saves its first time only', () => {
  const values = buildValues({}, { recurrence: 'weekly', times: ['08:00', '20:00'] });

  expect(validateEditorValues(values, LOCALE)).toMatchObject({ draft: { times: ['08:00'] } });
});

test.each<[string, EditorValues]>([
  ['title', buildValues({ title: '   ' })],
  ['title', buildValues({ title: 'a'.repeat(121) })],
  ['notes', buildValues({ notes: 'a'.repeat(10_001) })],
  ['schedule', buildValues({}, { recurrence: 'daily', endDate: '2027-03-09' })],
  ['doseLabel', buildValues({ type: 'health', doseLabel: 'a'.repeat(81) })],
  ['store', buildValues({ type: 'purchase', store: 'a'.repeat(121) })],
  ['price', buildValues({ type: 'renewal', price: { text: '1,2,3', currency: 'EUR' } })],
  ['warrantyEnd', buildValues({ type: 'purchase', purchaseDate: '2027-03-01', warrantyEnd: '2027-02-28' })],
])('an invalid %s is reported at that field', (field, values) => {
  expect(validateEditorValues(values, LOCALE)).toEqual({ status: 'invalid', invalidFields: [field] });
});

test('all invalid fields are reported, in display order', () => {
  const price = { text: '0', currency: 'EUR' };
  const values = buildValues({ type: 'renewal', notes: 'a'.repeat(10_001), price, title: '' });

  expect(validateEditorValues(values, LOCALE)).toMatchObject({ invalidFields: ['title', 'price', 'notes'] });
});

test('a field of another type does not block saving', () => {
  const values = buildValues({ doseLabel: 'a'.repeat(81), price: { text: 'free', currency: 'EUR' } });

  expect(validateEditorValues(values, LOCALE).status).toBe('valid');
});

test.each<[Partial<EditorValues>, string[]]>([
  [{ type: 'health', doseLabel: '5 mg' }, []],
  [{ type: 'standard', doseLabel: '5 mg' }, ['health']],
  [{ type: 'renewal', warrantyEnd: '2029-03-01', price: { text: '9', currency: 'EUR' } }, ['purchase']],
  [{ noticePeriod: { amount: 1, unit: 'months' }, price: { text: '9', currency: 'EUR' } }, ['renewal', 'price']],
])('the dropped details of %j are %j', (values, expected) => {
  expect(listDroppedDetails(buildValues(values))).toEqual(expected);
});
