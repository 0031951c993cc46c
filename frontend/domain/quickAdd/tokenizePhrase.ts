import { foldText } from '../text/foldText';

export interface Token {
  /** Folded text, without the apostrophe of an elision. */
  text: string;
  start: number;
  end: number;
  type: 'word' | 'number' | 'symbol';
  hasAccent: boolean;
  /** Always `lower` for the first word and in an uppercase or title-case phrase, where case marks no name. */
  letterCase: 'lower' | 'capitalized' | 'upper';
  /** True when the token continues the previous one, as in "Friday's", "Saint-Malo" or "£12.50". */
  isJoined: boolean;
}

export const MAX_ABBREVIATION_LENGTH = 3;

const LETTER = 'A-Za-zªºÀ-ÖØ-öø-ɏ\\u0300-\\u036f';
const WORD = `([${LETTER}]+)(?:['’‘´\`](?=[${LETTER}]))?`;
const NUMBER = '(\\d{1,4}-\\d{1,2}-\\d{1,4}|\\d+(?:[:.,/]\\d+)*)';
const TOKEN = new RegExp(`${WORD}|${NUMBER}|\\S`, 'g');
const STARTS_WITH_LETTER = new RegExp(`^[${LETTER}]`);
const JOINING_SYMBOLS = '/_#$£€%=';
/** A shorter phrase may be one verb and a name: "Watch Friday Night Lights". */
const MIN_TITLE_CASE_WORD_COUNT = 5;

function getLetterCase(word: string): Token['letterCase'] {
  if (word === word.toLowerCase()) return 'lower';
  return word.length > 1 && word === word.toUpperCase() ? 'upper' : 'capitalized';
}

function isTitleCase(phrase: string): boolean {
  const words = phrase.split(' ');
  return words.length >= MIN_TITLE_CASE_WORD_COUNT && words.every((word) => word[0] === word[0]?.toUpperCase());
}

function canJoin(token: Token, phrase: string): boolean {
  if (token.type !== 'symbol' || JOINING_SYMBOLS.includes(token.text)) return true;
  return (token.text === '.' || token.text === '-') && STARTS_WITH_LETTER.test(phrase.charAt(token.end));
}

/** Splits `phrase` into words, numbers ("9:30" and "5/4/27" are one token each) and single symbols. */
export function tokenizePhrase(phrase: string): Token[] {
  const isCaseSignificant = phrase !== phrase.toUpperCase() && !isTitleCase(phrase);
  const tokens: Token[] = [];
  for (const match of phrase.matchAll(TOKEN)) {
    const [source, word, number] = match;
    const previous = tokens.at(-1);
    const text = foldText(word ?? source);
    const token: Token = {
      text,
      hasAccent: word !== undefined && text !== word.toLowerCase(),
      start: match.index,
      end: match.index + source.length,
      type: word ? 'word' : number ? 'number' : 'symbol',
      letterCase: word && previous && isCaseSignificant ? getLetterCase(word) : 'lower',
      isJoined: false,
    };
    token.isJoined = previous?.end === token.start && canJoin(previous, phrase) && canJoin(token, phrase);
    tokens.push(token);
  }
  return tokens;
}
