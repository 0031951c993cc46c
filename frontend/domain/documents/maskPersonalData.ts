import { MASK_RULES, type MaskKind } from './maskRules';

/** The translated text that replaces each kind of value, such as `[phone]`. */
export type MaskPlaceholders = Record<MaskKind, string>;

export interface TextSegment {
  /** Document text, or the placeholder when `maskKind` is set. */
  text: string;
  maskKind: MaskKind | null;
}

interface MaskedRange {
  start: number;
  end: number;
  kind: MaskKind;
}

/** How far before a value its label may start, in characters. */
const LABEL_SEARCH_LENGTH = 48;

function findMaskedRanges(text: string): MaskedRange[] {
  // Same length as `text`, so that offsets carry over.
  const searchText = text.replace(/[\u00a0\u2009\u202f]/g, ' ').replace(/[\u2010-\u2013]/g, '-');
  const isMasked = new Uint8Array(text.length);
  const ranges: MaskedRange[] = [];

  for (const { kind, pattern, isValid } of MASK_RULES) {
    for (const match of searchText.matchAll(pattern)) {
      const value = match[1] ?? match[0];
      const end = match.index + match[0].length;
      const start = end - value.length;
      if (isMasked.subarray(start, end).includes(1)) continue;
      if (isValid && !isValid(value, searchText.slice(Math.max(0, start - LABEL_SEARCH_LENGTH), start))) continue;
      isMasked.fill(1, start, end);
      ranges.push({ start, end, kind });
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Replaces bank, card, identity, e-mail and phone details. Dates, amounts and invoice numbers are kept. */
export function maskPersonalData(text: string, placeholders: MaskPlaceholders): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, kind } of findMaskedRanges(text)) {
    if (start > offset) segments.push({ text: text.slice(offset, start), maskKind: null });
    segments.push({ text: placeholders[kind], maskKind: kind });
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), maskKind: null });
  return segments;
}
