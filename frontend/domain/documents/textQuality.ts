import { MIN_DOCUMENT_CHARACTERS } from './documentLimits';

const MIN_WORD_LENGTH = 3;
const MIN_WORD_CHARACTERS = 12;
const MIN_WORD_CHARACTER_RATIO = 0.6;

/** An alphanumeric run, or one character that is neither whitespace nor the punctuation of prose, tables and prices. */
const RUN_OR_SYMBOL = /[a-z0-9]+|[^\s.,:;!?'"“”«»()/&@%€$£¥+*#=_|°ºª²³•·…×\u2010-\u2015\u2500-\u259f-]/g;
const NUMBER_OR_CODE = /^\d+$|\d\D{0,3}\d\D{0,3}\d|[2-46-9]/;
/** OCR reads o as 0, and i as 1 or l. */
const VOWEL = /[aeiouy01]|[^l]l[^l]/;
const UNPRONOUNCEABLE = /(.)\1\1|[bcdfghjkmnpqrstvwxz]{6}|^[il1o0]+$/;

function isPlausibleWord(run: string): boolean {
  return run.length >= MIN_WORD_LENGTH && VOWEL.test(run) && !UNPRONOUNCEABLE.test(run);
}

/**
 * Stands in for the confidence that the OCR library does not report: `foldedText` (from `foldText`) is long enough, and
 * consists mostly of pronounceable words. Numbers and codes count neither way, so receipts and tables pass.
 */
export function isLegibleText(foldedText: string): boolean {
  if (foldedText.replace(/\s+/g, ' ').trim().length < MIN_DOCUMENT_CHARACTERS) return false;

  let wordCharacterCount = 0;
  let noiseCharacterCount = 0;
  for (const run of foldedText.match(RUN_OR_SYMBOL) ?? []) {
    if (NUMBER_OR_CODE.test(run)) continue;
    if (isPlausibleWord(run)) wordCharacterCount += run.length;
    else noiseCharacterCount += run.length;
  }
  return (
    wordCharacterCount >= MIN_WORD_CHARACTERS &&
    wordCharacterCount >= MIN_WORD_CHARACTER_RATIO * (wordCharacterCount + noiseCharacterCount)
  );
}
