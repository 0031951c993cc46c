const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes accents, for comparison. The result may differ from `text` in length. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[‘’]/g, "'");
}
