/** The token that stands for any number, in documents and in terms. */
export const NUMBER_TOKEN = '#';

/** "500mg", also as OCR misreads it: "5OOrng". */
const NUMBER_BEFORE_UNIT = /\d[\doil]{0,5}(?= ?(?:mg|rng|mcg|[uµμ]g|ml|ui|iu|g)\b)/g;
const SYMBOL_INSIDE_WORD = /([a-z])[|!](?=[a-z])/g;
/** A heading such as "0 R D O N N A N C E", whose digits are misread letters. */
const LETTER_SPACED_WORD = /\b(?:[a-z015] ){5,}[a-z015]\b/g;
const NUMBER = /\b\d+\b/g;
const TOKEN = /[a-z\d]+|#/g;

function mergeDigitsWithLetters(text: string): string {
  return text.replace(/0/g, 'o').replace(/1/g, 'i').replace(/5/g, 's').replace(/8/g, 'b');
}

/**
 * Splits text from `foldText` into words in which the characters that OCR confuses are merged (i, l and 1; o and 0; s and
 * 5; b and 8; m and rn; w and vv). Documents and terms both pass through it, so "H0spltal" equals "hospital".
 */
export function tokenizeText(foldedText: string): string[] {
  return mergeConfusableCharacters(foldedText.replace(/#/g, ' ')).match(TOKEN) ?? [];
}

/** The replacements of `tokenizeText`, leaving separators and any `NUMBER_TOKEN` in place. */
export function mergeConfusableCharacters(foldedText: string): string {
  const separatedText = foldedText
    .replace(/\ufb01/g, 'fi')
    .replace(/\ufb02/g, 'fl')
    .replace(LETTER_SPACED_WORD, mergeDigitsWithLetters)
    .replace(NUMBER_BEFORE_UNIT, ` ${NUMBER_TOKEN} `)
    .replace(NUMBER, NUMBER_TOKEN)
    .replace(SYMBOL_INSIDE_WORD, '$1i')
    .replace(/[µμ]/g, 'u');
  return mergeDigitsWithLetters(separatedText).replace(/l/g, 'i').replace(/rn/g, 'm').replace(/vv/g, 'w');
}
