import { reminderDraftSchema, type ReminderDraft } from '../../../domain/records/reminder';
import { createDraft, normalizeDraft } from '../../../domain/reminders/reminderDrafts';
import { buildDraft, PARIS, parseInstant } from '../../support/builders';

test.each([
  ['08:59', '2027-03-10', '09:00'],
  ['09:00', '2027-03-10', '10:00'],
  ['14:20', '2027-03-10', '15:00'],
  ['23:30', '2027-03-11', '00:00'],
])('a draft created at %s starts on %s at %s', (now, startDate, time) => {
  expect(createDraft({}, parseInstant(now), PARIS)).toMatchObject({ startDate, times: [time] });
});

test('a draft for another day starts at 09:00', () => {
  expect(createDraft({ startDate: '2027-03-12' }, parseInstant('14:20'), PARIS).times).toEqual(['09:00']);
});

test('a draft with a time and no date starts today, also late in the evening', () => {
  expect(createDraft({ times: ['23:45'] }, parseInstant('23:30'), PARIS).startDate).toBe('2027-03-10');
});

test.each([
  ['standard', [0]],
  ['renewal', [0, 7 * 24 * 60]],
] as const)('a new %s reminder has the alert offsets %j', (type, expectedOffsets) => {
  expect(createDraft({ type }, parseInstant('08:00'), PARIS).alertOffsetsMin).toEqual(expectedOffsets);
});

test('normalizeDraft drops the fields that the type and recurrence do not use', () => {
  const draft = buildDraft({ interval: 3, endDate: '2027-04-01', weekdays: [1], health: { doseLabel: '1 tablet' } });

  expect(normalizeDraft(draft)).toEqual(buildDraft());
});

test.each<[string, Partial<ReminderDraft>]>([
  ['title', { title: '   ' }],
  ['title', { title: 'x'.repeat(121) }],
  ['startDate', { startDate: '2027-02-29' }],
  ['endDate', { recurrence: 'daily', endDate: '2027-03-09' }],
  ['times', { recurrence: 'daily', times: ['08:00', '08:00'] }],
  ['times', { recurrence: 'weekly', times: ['08:00', '20:00'] }],
  ['times', { times: ['24:00'] }],
  ['interval', { interval: 0 }],
  ['alertOffsetsMin', { alertOffsetsMin: [0, 5, 10, 15] }],
  ['alertOffsetsMin', { alertOffsetsMin: [7 * 24 * 60 + 1] }],
  ['timezone', { timezone: 'Europe/Atlantis' }],
])('the schema reports %s in %j', (field, fields) => {
  expect(reminderDraftSchema.safeParse(buildDraft(fields)).error?.issues.map(({ path }) => path[0])).toEqual([field]);
});
