import { z } from 'zod';

import {
  MAX_ALERT_COUNT,
  MAX_ALERT_OFFSET_MIN,
  MAX_ALERT_REPEAT_COUNT,
  MAX_DOSE_LABEL_LENGTH,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_NOTICE_AMOUNT,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { checklistSchema } from './checklist';
import {
  createTextSchema,
  dateSchema,
  hasUniqueValues,
  idSchema,
  instantSchema,
  moneySchema,
  timeSchema,
  timeZoneSchema,
} from './fields';
import { checkSchedule, scheduleShape } from './schedule';

export const REMINDER_TYPES = ['standard', 'health', 'renewal', 'purchase'] as const;
export const ALERT_REPEAT_INTERVALS_MIN = [5, 10, 30, 60] as const;

const healthSchema = z.strictObject({
  doseLabel: createTextSchema(MAX_DOSE_LABEL_LENGTH).optional(),
  instructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH).optional(),
});

/** The schedule holds the renewal dates; each occurrence falls one notice period earlier. */
const renewalSchema = z.strictObject({
  noticePeriod: z
    .strictObject({ amount: z.int().min(1).max(MAX_NOTICE_AMOUNT), unit: z.enum(['days', 'months']) })
    .optional(),
  price: moneySchema.optional(),
});

const purchaseSchema = z.strictObject({
  store: createTextSchema(MAX_TITLE_LENGTH).optional(),
  price: moneySchema.optional(),
  purchaseDate: dateSchema.optional(),
  warrantyEnd: dateSchema.optional(),
});

const draftShape = {
  ...scheduleShape,
  title: createTextSchema(MAX_TITLE_LENGTH),
  categoryId: idSchema.optional(),
  type: z.enum(REMINDER_TYPES),
  timezoneMode: z.enum(['device', 'fixed']),
  alertOffsetsMin: z
    .array(z.int().min(0).max(MAX_ALERT_OFFSET_MIN))
    .max(MAX_ALERT_COUNT)
    .refine(hasUniqueValues, 'duplicateAlert'),
  /** Repeats the last alert `count` more times until the occurrence is handled. */
  alertRepeat: z
    .strictObject({
      intervalMin: z.literal(ALERT_REPEAT_INTERVALS_MIN),
      count: z.int().min(1).max(MAX_ALERT_REPEAT_COUNT),
    })
    .optional(),
  notes: createTextSchema(MAX_NOTES_LENGTH).optional(),
  /** A template: each occurrence has its own check marks, and `done` is ignored here. */
  checklist: checklistSchema,
  health: healthSchema.optional(),
  renewal: renewalSchema.optional(),
  purchase: purchaseSchema.optional(),
};

/** The fields that the user edits. */
export const reminderDraftSchema = z.strictObject(draftShape).superRefine(checkSchedule);

const slotShape = { date: dateSchema, time: timeSchema };

/** An occurrence outside the schedule's rule. With `movedFrom`, it replaces that one. */
const addedSlotSchema = z.strictObject({
  ...slotShape,
  movedFrom: z.strictObject(slotShape).optional(),
  renewsOn: dateSchema.optional(),
  isWarranty: z.boolean().optional(),
  movedAt: instantSchema.optional(),
});

/** The state of its own that a pending occurrence has. */
const openOccurrenceSchema = z.strictObject({
  ...slotShape,
  checkedItemIds: z.array(idSchema).optional(),
  snoozedAt: instantSchema.optional(),
  snoozedUntil: instantSchema.optional(),
  /** Pins the occurrence: it stays pending until this instant, whether or not the schedule still yields it. */
  missAt: instantSchema.optional(),
  /** A time zone change moved one of its alerts into the past, and that alert is not submitted yet. */
  needsLateAlert: z.boolean().optional(),
});

export const reminderSchema = z
  .strictObject({
    id: idSchema,
    ...draftShape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deletedAt: instantSchema.optional(),
    endedAt: instantSchema.optional(),
    /** No occurrence falls before `untilDate`; without it, none falls at all. */
    pause: z.strictObject({ untilDate: dateSchema.optional() }).optional(),
    excludedDates: z.array(dateSchema).optional(),
    addedSlots: z.array(addedSlotSchema).optional(),
    /** The instant of the last change of schedule. The schedule yields pending occurrences only after it. */
    activeFrom: instantSchema,
    /** Every occurrence due up to this instant is in History or pinned. */
    missedRecordedThrough: instantSchema,
    openOccurrences: z.array(openOccurrenceSchema),
    /** Missed occurrences that stay on Radar until they are completed or skipped, oldest first. */
    unresolvedMissedIds: z.array(z.string()),
    /** The device zone in which the user chose to keep this health reminder's instants. */
    declinedTimeZone: timeZoneSchema.optional(),
    /** Identifies the imported entry, so that a second import skips it. */
    importKey: z.string().optional(),
  })
  .superRefine(checkSchedule);

export type ReminderDraft = z.infer<typeof reminderDraftSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderType = Reminder['type'];
export type RemindersById = Readonly<Record<string, Reminder>>;
export type NoticePeriod = NonNullable<z.infer<typeof renewalSchema>['noticePeriod']>;
export type AddedSlot = z.infer<typeof addedSlotSchema>;
export type OpenOccurrence = z.infer<typeof openOccurrenceSchema>;

export const DRAFT_FIELDS = Object.keys(draftShape) as (keyof ReminderDraft)[];
