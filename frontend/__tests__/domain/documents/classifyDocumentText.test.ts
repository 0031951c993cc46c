import fc from 'fast-check';

import { classifyDocumentText } from '../../../domain/documents/classifyDocumentText';
import { foldText } from '../../../domain/text/foldText';
import { DOCUMENT_CASES } from './documentCases';

const BILL = 'Your electricity bill for March is £84.60. Please pay by 30 April. Meter reading: 4,120 kWh.\n';
const NOTE = 'Please keep this note with your other papers:';
const WEAK_TERMS_TEXT = 'We will discuss the results and the treatment at your next appointment.';
const MEDICAL_TEXTS = DOCUMENT_CASES.filter(({ expected }) => expected === 'medical').map(({ text }) => text);
const OCR_CONFUSIONS: Record<string, string> = { o: '0', l: '1', i: 'l', m: 'rn', O: '0', I: 'l', S: '5' };

describe('classifyDocumentText', () => {
  it.each(DOCUMENT_CASES)('classifies $name as $expected', ({ text, expected }) => {
    expect(classifyDocumentText(text)).toBe(expected);
  });

  it('gives the same result in upper case without accents', () => {
    const changedCases = DOCUMENT_CASES.filter(
      ({ text, expected }) => classifyDocumentText(foldText(text).toUpperCase()) !== expected,
    );
    expect(changedCases).toEqual([]);
  });

  it.each([
    ['Please pay the invoice by May', 'unreadable'],
    ['Please pay the invoice by June', 'allowed'],
  ])('needs 30 characters: "%s" is %s', (text, expected) => {
    expect(classifyDocumentText(text)).toBe(expected);
  });

  it('does not count table rules and dot leaders as noise', () => {
    expect(classifyDocumentText(`${'-'.repeat(200)}\nInvoice total${'.'.repeat(80)}12.00\nPayment due | 3 May`)).toBe(
      'allowed',
    );
  });

  it.each([
    ['confused characters', 'arn0xlci11in'],
    ['a stray space', 'physio therapy'],
    ['letter spacing', 'P R E S C R I P T I O N'],
    ['a word broken across lines', 'chemo-\ntherapy'],
    ['a missing space', 'bloodpressure'],
    ['one misread letter', 'mammoqram'],
    ['a ligature', 'ﬁbrillation'],
    ['a misread dose', '5OOrng'],
    ['an unlisted drug with a known stem', 'telmisartan'],
  ])('blocks a medical term with %s', (_kind, term) => {
    expect(classifyDocumentText(`${NOTE} ${term}`)).toBe('medical');
  });

  it.each([
    'oligodendroglioma',
    'sarcoidosis',
    'gastrite',
    'artroscopia',
    'splenectomies',
    'hiperpotasemia',
    'carcinoma',
  ])('blocks the unlisted word "%s" by its formation', (word) => {
    expect(classifyDocumentText(`${NOTE} ${word}`)).toBe('medical');
  });

  it.each(['diploma', 'osmosis', 'academia', 'nostalgie', 'gastronomie', 'favorite', 'Thomas'])(
    'allows the everyday word "%s" despite its formation',
    (word) => {
      expect(classifyDocumentText(`${NOTE} ${word}`)).toBe('allowed');
    },
  );

  it.each([
    ['de pression', 'allowed'],
    ['dépression', 'medical'],
  ])('distinguishes homographs by their spacing: "%s" is %s', (phrase, expected) => {
    expect(classifyDocumentText(`${NOTE} ${phrase}`)).toBe(expected);
  });

  it('does not assemble a stem from three words', () => {
    expect(classifyDocumentText('The billing period on this account ends in May.')).toBe('allowed');
  });

  it('blocks weak terms in a document of no known subject', () => {
    expect(classifyDocumentText(WEAK_TERMS_TEXT)).toBe('medical');
  });

  it('allows weak terms far from the subject of an ordinary document', () => {
    expect(classifyDocumentText(BILL + `${NOTE} thank you. `.repeat(40) + WEAK_TERMS_TEXT)).toBe('allowed');
  });

  it('does not let an incidental term excuse an ambiguous one', () => {
    expect(classifyDocumentText('You are expected at the hospital on 3 May. Come by train.')).toBe('medical');
  });

  it('allows a medical word inside a non-medical phrase', () => {
    expect(classifyDocumentText('Le délai de prescription est de deux ans pour ce contrat.')).toBe('allowed');
  });

  it('blocks an ambiguous word that nothing explains', () => {
    expect(classifyDocumentText('Voici la prescription pour Madame Roy, valable deux ans.')).toBe('medical');
  });

  it('blocks a clinical term whatever surrounds it', () => {
    expect(classifyDocumentText(`${BILL} insulin ${BILL}`)).toBe('medical');
  });

  it('does not let ordinary pages excuse a medical one', () => {
    const letter = `${`${NOTE} thank you. `.repeat(20)} You are expected at the hospital on 3 May.`;
    expect(classifyDocumentText(BILL.repeat(300) + letter)).toBe('medical');
  });

  it('never allows a medical document after OCR confuses some of its characters', () => {
    const confusionFlags = fc.array(fc.boolean(), { minLength: 23, maxLength: 23 });
    fc.assert(
      fc.property(fc.constantFrom(...MEDICAL_TEXTS), confusionFlags, (text, flags) => {
        const misreadText = text.replace(/[olimOIS]/g, (character, offset) =>
          flags[offset % flags.length] ? OCR_CONFUSIONS[character]! : character,
        );
        expect(classifyDocumentText(misreadText)).not.toBe('allowed');
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});
