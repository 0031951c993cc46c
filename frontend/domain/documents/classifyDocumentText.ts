import { foldText } from '../text/foldText';
import { getDocumentModel, hasMedicalWindow } from './documentModel';
import { findTerms, type TermMatch } from './findTerms';
import { listWindowFeatures } from './listWindowFeatures';
import { isLegibleText } from './textQuality';
import { NUMBER_TOKEN, tokenizeText } from './tokenizeText';

export type DocumentClassification = 'allowed' | 'medical' | 'unreadable';

/** Below this share of known words the text is noise, or in a language whose medical terms are not listed. */
const MIN_KNOWN_WORD_RATIO = 0.06;
const MIN_KNOWN_WORD_LENGTH = 3;

function hasEnoughKnownWords(matches: TermMatch[], tokens: string[]): boolean {
  const wordCount = tokens.filter((token) => token !== NUMBER_TOKEN).length;
  const knownWordCount = matches.filter((match) => match.key.length >= MIN_KNOWN_WORD_LENGTH).length;
  return knownWordCount >= MIN_KNOWN_WORD_RATIO * wordCount;
}

/** The local check, for all three languages at once: a clinical term blocks `text`, and the model weighs the rest. */
export function classifyDocumentText(text: string): DocumentClassification {
  const foldedText = foldText(text);
  if (!isLegibleText(foldedText)) return 'unreadable';

  const tokens = tokenizeText(foldedText);
  const matches = findTerms(tokens);
  if (matches.some((match) => match.kind === 'clinical')) return 'medical';
  if (hasMedicalWindow(getDocumentModel(), listWindowFeatures(tokens, matches))) return 'medical';
  return hasEnoughKnownWords(matches, tokens) ? 'allowed' : 'unreadable';
}
