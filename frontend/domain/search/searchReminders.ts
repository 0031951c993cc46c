import type { Reminder, RemindersById } from '../records/reminder';
import { foldText } from '../text/foldText';

export type DetailKind = 'dose' | 'instructions' | 'store' | 'checklist' | 'notes';

export interface DetailField {
  kind: DetailKind;
  text: string;
}

interface FoldedReminder {
  title: string;
  /** The title and every detail field, one a line. */
  fullText: string;
}

// A change replaces the reminder object, so an entry is never stale.
const foldedReminders = new WeakMap<Reminder, FoldedReminder>();

/** Returns the distinct folded words of `query`. */
export function splitQuery(query: string): string[] {
  return [...new Set(foldText(query).split(/[\s,;]+/))].filter(Boolean);
}

/** Lists the searched texts of `reminder` besides its title. */
export function listDetailFields({ health, purchase, checklist, notes }: Reminder): DetailField[] {
  const fields: { kind: DetailKind; text: string | undefined }[] = [
    { kind: 'dose', text: health?.doseLabel },
    { kind: 'instructions', text: health?.instructions },
    { kind: 'store', text: purchase?.store },
    ...checklist.map(({ text }) => ({ kind: 'checklist' as const, text })),
    { kind: 'notes', text: notes },
  ];
  return fields.filter((field): field is DetailField => field.text !== undefined);
}

function getFoldedReminder(reminder: Reminder): FoldedReminder {
  let folded = foldedReminders.get(reminder);
  if (!folded) {
    const title = foldText(reminder.title);
    const details = listDetailFields(reminder).map(({ text }) => text);
    folded = { title, fullText: `${title}\n${foldText(details.join('\n'))}` };
    foldedReminders.set(reminder, folded);
  }
  return folded;
}

/** A word scores 2 at the start of a word of `foldedTitle`, and 1 elsewhere in it. */
function scoreTitle(foldedTitle: string, words: readonly string[]): number {
  let score = 0;
  for (const word of words) {
    if (foldedTitle.includes(word)) score += ` ${foldedTitle}`.includes(` ${word}`) ? 2 : 1;
  }
  return score;
}

/** Lists the reminders that contain each of the folded `words`: best title match first, then last changed first. */
export function searchReminders(reminders: RemindersById, words: readonly string[]): Reminder[] {
  if (words.length === 0) return [];
  const matches: { reminder: Reminder; score: number }[] = [];
  for (const reminder of Object.values(reminders)) {
    const { title, fullText } = getFoldedReminder(reminder);
    if (words.every((word) => fullText.includes(word))) matches.push({ reminder, score: scoreTitle(title, words) });
  }
  return matches
    .sort((first, second) => second.score - first.score || second.reminder.updatedAt - first.reminder.updatedAt)
    .map(({ reminder }) => reminder);
}
