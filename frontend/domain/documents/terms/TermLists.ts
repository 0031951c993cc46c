/**
 * The model counts the terms of each kind, so run `npm run train:documents` after a change to a list.
 *
 * - `clinical`: occurs almost only in medical documents. One is enough to block.
 * - `ambiguous`: usually medical, but other trades borrow it ("clinic", "prescription").
 * - `suggestive`: a body part, symptom or aid that everyday texts also mention ("knee", "fatigue", "glasses").
 * - `weak`: frequent in medical documents and common elsewhere ("treatment", "appointment").
 * - `ordinary`: names a subject that medical documents are not about ("gearbox", "tenancy").
 * - `incidental`: an everyday thing that medical documents also mention ("battery", "parcel", "football").
 * - `neutral`: frequent words, which show that the text is in a supported language, and plainly non-medical phrases. The
 *   longest match wins, so "délai de prescription" hides "prescription".
 */
export type TermKind = 'clinical' | 'ambiguous' | 'suggestive' | 'weak' | 'ordinary' | 'incidental' | 'neutral';

/**
 * Comma-separated terms of each kind. Case and accents are ignored, and the last word also matches its plural.
 * Write them without accents: Hermes stores a string that has one at two bytes a character.
 * `a/b c` is "a c" or "b c", `_` joins the words of one alternative, `#` is any number and a final `*` is any ending.
 */
export type TermLists = Record<TermKind, string>;
