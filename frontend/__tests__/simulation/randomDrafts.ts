import { ALERT_REPEAT_INTERVALS_MIN, type ReminderDraft } from '../../domain/records/reminder';
import { addDays } from '../../domain/time/dates';
import { buildDraft } from '../support/builders';
import type { Random } from '../support/seededRandom';

export const TIME_ZONES = [
  'Europe/Paris',
  'Europe/Madrid',
  'America/Toronto',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Honolulu',
];

// 02:00 and 02:30 fall in DST gaps and overlaps.
export const TIMES = [
  '00:00',
  '02:00',
  '02:30',
  '03:30',
  '08:00',
  '09:15',
  '12:00',
  '16:00',
  '17:50',
  '20:00',
  '23:59',
];

const ALERT_OFFSETS_MIN = [[0], [0], [0], [0, 60], [0, 10, 1_440], [30], [1_440], [0, 10_080], []];

function pickDistinct<T>(random: Random, elements: T[], maxCount: number): T[] {
  return [...new Set(Array.from({ length: random.nextInteger(1, maxCount) }, () => random.pickElement(elements)))];
}

function pickOptional<T>(random: Random, probability: number, value: T): T | undefined {
  return random.nextBoolean(probability) ? value : undefined;
}

export function pickTimes(random: Random, recurrence: ReminderDraft['recurrence']): string[] {
  return pickDistinct(random, TIMES, recurrence === 'daily' ? 4 : 1);
}

export function pickSchedule(random: Random, today: string): Partial<ReminderDraft> {
  const recurrence = random.pickElement(['none', 'daily', 'daily', 'weekly', 'weekly', 'monthly', 'yearly'] as const);
  const startDate = addDays(today, random.nextInteger(-3, 4));
  return {
    recurrence,
    startDate,
    times: pickTimes(random, recurrence),
    interval: random.pickElement([1, 1, 1, 2, 3]),
    endDate: pickOptional(random, 0.2, addDays(startDate, random.nextInteger(0, 60))),
    weekdays: pickOptional(random, 0.5, pickDistinct(random, [1, 2, 3, 4, 5, 6, 7], 4)),
    monthlyRule: random.pickElement([undefined, 'lastDay', { monthDay: 30 }, { ordinal: -1, weekday: 5 }] as const),
  };
}

export function pickAlerts(random: Random): Partial<ReminderDraft> {
  const alertRepeat = { intervalMin: random.pickElement(ALERT_REPEAT_INTERVALS_MIN), count: random.nextInteger(1, 12) };
  return {
    alertOffsetsMin: random.pickElement(ALERT_OFFSETS_MIN),
    alertRepeat: pickOptional(random, 0.25, alertRepeat),
  };
}

export function pickDraft(random: Random, today: string, timeZone: string): ReminderDraft {
  const isFixed = random.nextBoolean(0.2);
  return buildDraft({
    ...pickSchedule(random, today),
    ...pickAlerts(random),
    title: `Reminder ${random.nextInteger(1, 999)}`,
    type: random.pickElement(['standard', 'standard', 'standard', 'health', 'health', 'renewal', 'purchase'] as const),
    timezoneMode: isFixed ? 'fixed' : 'device',
    timezone: isFixed ? random.pickElement(TIME_ZONES) : timeZone,
    checklist: random.nextBoolean(0.3) ? [{ id: random.createUuid(), text: 'Glass of water', done: false }] : [],
    health: { doseLabel: '1 tablet' },
    renewal: { noticePeriod: pickOptional(random, 0.7, { amount: random.nextInteger(1, 10), unit: 'days' as const }) },
    purchase: { warrantyEnd: addDays(today, random.nextInteger(25, 45)) },
  });
}
