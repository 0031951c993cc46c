import { MAX_CHECKLIST_TEXT_LENGTH } from '../../constants/limits';
import type { ChecklistItem } from '../records/checklist';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** Zero-width space, word joiner, direction marks and byte order mark, which chat apps put around their bullets. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u2060\ufeff]/g;
// A digit after the marker makes it a sign or a decimal separator: "-18 °C bags", "1.5 l of milk".
const NUMBERING = /^\d{1,4}[.)](?!\d)\s*/;
const BULLET = /^(?:[-–—]+(?![-–—\d])|[*+](?=\s|$)|[•◦▪▫‣⁃·●○■]\ufe0f?)\s*/;
const UNCHECKED_BOX = /^(?:\[ ?\]|[☐□⬜]\ufe0f?)\s*/;
const CHECKED_BOX = /^(?:\[[xX]\]|[☑☒✓✔✅]\ufe0f?)\s*/;

export type ParsedItem = Pick<ChecklistItem, 'text' | 'done'>;

export type RejectionReason = 'tooLong' | 'limitReached';

export interface ParsedItems {
  accepted: ParsedItem[];
  /** The lines that could not become items, as they were typed. */
  rejectedLines: string[];
  /** `limitReached` takes precedence, since shortening a line would not help. */
  rejectionReason: RejectionReason | null;
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** Joins the lines of `text` and collapses its white space. */
export function toSingleLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

function parseLine(line: string, stripsNumbering: boolean): ParsedItem {
  const content = (stripsNumbering ? line.replace(NUMBERING, '') : line).replace(BULLET, '');
  const done = CHECKED_BOX.test(content);
  return { text: content.replace(done ? CHECKED_BOX : UNCHECKED_BOX, ''), done };
}

/**
 * Reads one item a line from typed or pasted `text`, at most `maxItemCount`, without bullets and check boxes. Numbering
 * is stripped from several lines only: alone, "1. FC Köln scarf" is a name.
 */
export function parseItems(text: string, maxItemCount: number): ParsedItems {
  const lines = splitLines(text).map(toSingleLine).filter(Boolean);
  const accepted: ParsedItem[] = [];
  const rejectedLines: string[] = [];
  let rejectionReason: RejectionReason | null = null;
  for (const [index, line] of lines.entries()) {
    const item = parseLine(line, lines.length > 1);
    if (item.text === '') continue;
    if (accepted.length >= maxItemCount) {
      return { accepted, rejectedLines: rejectedLines.concat(lines.slice(index)), rejectionReason: 'limitReached' };
    }
    if (item.text.length <= MAX_CHECKLIST_TEXT_LENGTH) {
      accepted.push(item);
    } else {
      rejectedLines.push(line);
      rejectionReason = 'tooLong';
    }
  }
  return { accepted, rejectedLines, rejectionReason };
}

/** Writes a checklist as plain text, whose item lines `parseItems` reads back. */
export function formatChecklist(heading: string, items: readonly ChecklistItem[]): string {
  return [heading, '', ...items.map(({ text, done }) => `${done ? '☑' : '☐'} ${text}`)].join('\n');
}
