import { MAX_SENT_CHARACTERS } from '../../../domain/documents/documentLimits';
import { prepareDocumentText } from '../../../domain/documents/prepareDocumentText';
import { DOCUMENT_CASES, PLACEHOLDERS } from './documentCases';

const SENTENCE = 'Please pay this invoice before the due date. ';
const createFiller = (length: number) => `${SENTENCE.repeat(length / SENTENCE.length + 1).slice(0, length - 1)}.`;

function getPreview(text: string) {
  const result = prepareDocumentText(text, PLACEHOLDERS);
  if (result.status !== 'ready') throw new Error(`Expected a preview, but the text is ${result.reason}`);
  return result.preview;
}

describe('prepareDocumentText', () => {
  it.each([
    ['medical', 'Amoxicillin 500 mg, take one capsule three times a day'],
    ['unreadable', ''],
  ])('returns no text for a %s document', (reason, text) => {
    expect(prepareDocumentText(text, PLACEHOLDERS)).toEqual({ status: 'blocked', reason });
  });

  it('sends exactly the joined segments', () => {
    const { text, segments } = getPreview(`${SENTENCE}Call 020 7946 0958 or write to a@example.com.`);
    expect(text).toBe(`${SENTENCE}Call [phone] or write to [email].`);
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });

  it('counts the masked values', () => {
    expect(getPreview(`${SENTENCE}a@example.com, b@example.com`).maskedCount).toBe(2);
  });

  it('removes invisible characters and redundant whitespace', () => {
    expect(getPreview(` ${SENTENCE} \r\n\r\n\r\nTo\u0000tal\u200b\t 12 `).text).toBe(`${SENTENCE.trim()}\n\nTotal 12`);
  });

  it('keeps a text of exactly the limit whole', () => {
    expect(getPreview(createFiller(MAX_SENT_CHARACTERS)).isTruncated).toBe(false);
  });

  it('truncates a longer text and says so', () => {
    expect(getPreview(`${createFiller(MAX_SENT_CHARACTERS)}x`)).toMatchObject({
      text: createFiller(MAX_SENT_CHARACTERS),
      isTruncated: true,
    });
  });

  it('blocks a medical term that lies beyond the limit', () => {
    expect(prepareDocumentText(`${createFiller(MAX_SENT_CHARACTERS + 500)} chemotherapy`, PLACEHOLDERS).status).toBe(
      'blocked',
    );
  });

  it('sends no part of an IBAN that straddles the limit', () => {
    const filler = createFiller(MAX_SENT_CHARACTERS - 4);
    expect(getPreview(`${filler} GB29 NWBK 6016 1331 9268 19`)).toMatchObject({ text: `${filler} `, maskedCount: 0 });
  });

  it('does not cut a surrogate pair in two', () => {
    const filler = createFiller(MAX_SENT_CHARACTERS - 1);
    expect(getPreview(`${filler}🙂`).text).toBe(filler);
  });

  it('keeps the dates and amounts of every ordinary fixture', () => {
    const findDatesAndAmounts = (text: string) =>
      text.match(/\b\d\d?\/\d\d?\/20\d\d\b|(?<![\d.])\d+[.,]\d\d(?![.\d])/g);
    for (const { text } of DOCUMENT_CASES.filter(({ expected }) => expected === 'allowed')) {
      expect(findDatesAndAmounts(getPreview(text).text)).toEqual(findDatesAndAmounts(text));
    }
  });
});
