import type { Reminder, ReminderDraft } from '../records/reminder';
import type { Schedule } from '../records/schedule';
import type { Language } from '../records/settings';

/** A difference between an entry and the reminders that it becomes. The preview shows each one. */
export type Adaptation =
  | { type: 'split'; count: number }
  | { type: 'listedDates'; date: string }
  | {
      type: 'unknownTimeZone' | 'dateNotUnderstood' | 'ambiguousDate' | 'relativeDate' | 'deadline' | 'alertInNotes';
      text: string;
    }
  | {
      type:
        | 'shortMonths'
        | 'laterChangesIgnored'
        | 'repeatsFromDueDate'
        | 'resumesAtNextDate'
        | 'completionBased'
        | 'startAssumed'
        | 'yearAssumed'
        | 'alertTooEarly'
        | 'alertAfterDueTime'
        | 'tooManyAlerts'
        | 'alertUnreadable'
        | 'longTitle'
        | 'longNotes'
        | 'longChecklist'
        | 'extraCategories'
        | 'projectNote'
        | 'damagedText';
    };

export type RejectionReason = 'malformed' | 'invalidDate' | 'unsupportedRule' | 'tooFrequent' | 'noTitle';
export type OmissionReason = 'finished' | 'cancelled' | 'past';
export type FileRefusal = 'unknownFormat' | 'archive' | 'tooLarge' | 'tooManyEntries' | 'empty' | 'unreadable';

/** When one reminder is due. */
export type Series = Schedule & Pick<Reminder, 'timezoneMode' | 'excludedDates' | 'addedSlots'>;

export type SeriesZone = Pick<Series, 'timezone' | 'timezoneMode'>;

export interface ImportableEntry {
  status: 'importable';
  /** Identical each time that the source exports this entry. */
  importKey: string;
  title: string;
  notes?: string;
  checklistTexts: string[];
  categoryName?: string;
  alertOffsetsMin: ReminderDraft['alertOffsetsMin'];
  /** One reminder each. Never empty. */
  seriesList: Series[];
  /** The source gives no usable date, so `seriesList` holds a proposed one. */
  isUndated: boolean;
  adaptations: Adaptation[];
}

export type ImportEntry =
  | ImportableEntry
  | { status: 'rejected'; title: string; reason: RejectionReason }
  | { status: 'omitted'; title: string; reason: OmissionReason }
  | { status: 'duplicate'; title: string };

export type ImportFileResult = { status: 'read'; entries: ImportEntry[] } | { status: 'refused'; cause: FileRefusal };

export interface ImportContext {
  now: number;
  /** The device's zone, in which floating times and all-day entries fall. */
  timeZone: string;
  language: Language;
  /** BCP 47 tag; decides the order of day and month in "5/4". */
  localeTag: string;
  /** Returns the line of the notes that keeps a Todoist deadline. */
  describeDeadline(deadline: string): string;
}

/** Rejects one entry; the others in the file are still read. */
export class EntryError extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string,
  ) {
    super(message);
  }
}
