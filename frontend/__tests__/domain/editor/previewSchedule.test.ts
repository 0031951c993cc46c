import { previewSchedule } from '../../../domain/editor/previewSchedule';
import type { OccurrenceContext } from '../../../domain/occurrences/Occurrence';
import type { Reminder, ReminderDraft } from '../../../domain/records/reminder';
import { createReminder } from '../../../domain/reminders/saveReminder';
import { buildDraft, createTestId, formatDateTime, parseInstant } from '../../support/builders';
import { launchTestStore } from '../../support/launchTestStore';

const NOTICE = { noticePeriod: { amount: 3, unit: 'months' } } as const;

let context: OccurrenceContext;

beforeAll(async () => {
  context = (await launchTestStore({ now: '12:05' })).store.getState();
});

function listNoticeTypes(fields: Partial<ReminderDraft>, reminder?: Reminder) {
  return previewSchedule(buildDraft(fields), reminder, context).notices.map(({ type }) => type);
}

function buildReminder(fields: Partial<ReminderDraft>, state: Partial<Reminder> = {}): Reminder {
  const creationContext = { ...context, now: parseInstant('07:00') };
  return { ...createReminder(createTestId(), buildDraft(fields), creationContext), ...state };
}

test.each<[Partial<ReminderDraft>, string[]]>([
  [{ recurrence: 'daily', times: ['08:00', '20:00'] }, ['20:00', '2027-03-11 08:00', '2027-03-12 08:00']],
  [{ recurrence: 'monthly', startDate: '2027-01-31' }, ['2027-03-31 09:00', '2027-04-30 09:00', '2027-05-31 09:00']],
  [{ recurrence: 'weekly', endDate: '2027-03-20' }, ['2027-03-17 09:00']],
  [{ type: 'renewal', startDate: '2027-09-01', renewal: NOTICE }, ['2027-06-01 09:00']],
  [
    { type: 'purchase', startDate: '2029-03-31', purchase: { warrantyEnd: '2029-03-31' } },
    ['2029-03-01 09:00', '2029-03-31 09:00'],
  ],
])('the next slots of %j are %j', (fields, expected) => {
  expect(previewSchedule(buildDraft(fields), undefined, context).nextSlots.map(formatDateTime)).toEqual(expected);
});

test.each<[Partial<ReminderDraft>, string[]]>([
  [{ times: ['13:00'] }, []],
  [{ times: ['12:00'] }, ['pastOneOff']],
  [{ recurrence: 'daily', startDate: '2027-03-01', endDate: '2027-03-09' }, ['noFutureDate']],
  [{ recurrence: 'daily', alertOffsetsMin: [] }, ['noAlert']],
])('the notices of %j are %j', (fields, expected) => {
  expect(listNoticeTypes(fields)).toEqual(expected);
});

test('a passed last day to cancel is reported although later years have one', () => {
  const draft = buildDraft({ type: 'renewal', recurrence: 'yearly', startDate: '2027-04-01', renewal: NOTICE });

  expect(previewSchedule(draft, undefined, context).notices).toEqual([
    { type: 'cancellationPassed', renewalDate: '2027-04-01', deadline: '2027-01-01' },
  ]);
});

test('renaming a past one-off does not announce a new overdue occurrence', () => {
  expect(listNoticeTypes({ title: 'Renamed' }, buildReminder({}))).toEqual(['noFutureDate']);
});

test('a paused series is reported as paused', () => {
  const fields = { recurrence: 'daily' } as const;

  expect(listNoticeTypes(fields, buildReminder(fields, { pause: {} }))).toEqual(['paused']);
});

test('an ended series is reported until its schedule changes', () => {
  const reminder = buildReminder({ recurrence: 'daily' }, { endedAt: context.now });

  expect(listNoticeTypes({ recurrence: 'daily' }, reminder)).toEqual(['ended']);
  expect(listNoticeTypes({ recurrence: 'weekly' }, reminder)).toEqual([]);
});
