import { classifyDocumentText } from './classifyDocumentText';
import { MAX_SENT_CHARACTERS } from './documentLimits';
import { maskPersonalData, type MaskPlaceholders, type TextSegment } from './maskPersonalData';

export interface DocumentPreview {
  segments: TextSegment[];
  /** The text to send: exactly the `text` of `segments`, joined. */
  text: string;
  maskedCount: number;
  /** True when the end of the document was cut to fit `MAX_SENT_CHARACTERS`. */
  isTruncated: boolean;
}

export type PreparedDocument =
  { status: 'blocked'; reason: 'medical' | 'unreadable' } | { status: 'ready'; preview: DocumentPreview };

/** Control characters, which the server refuses, and invisible ones, which would be sent without showing in the preview. */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

function normalizeWhitespace(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?|[\f\v\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Keeps the first `maxLength` characters, without splitting a placeholder or a surrogate pair. */
function truncateSegments(segments: TextSegment[], maxLength: number): TextSegment[] {
  const keptSegments: TextSegment[] = [];
  let remainingLength = maxLength;
  for (const segment of segments) {
    if (segment.text.length > remainingLength) {
      const text = segment.text.slice(0, remainingLength).replace(/[\ud800-\udbff]$/, '');
      if (segment.maskKind === null && text !== '') keptSegments.push({ text, maskKind: null });
      break;
    }
    keptSegments.push(segment);
    remainingLength -= segment.text.length;
  }
  return keptSegments;
}

const joinSegments = (segments: TextSegment[]): string => segments.map((segment) => segment.text).join('');

/**
 * Decides whether extracted text may leave the phone, and in which form. The check and the masking read the whole text,
 * and only then is it truncated, so a cut can neither hide a medical page nor expose half of an IBAN.
 */
export function prepareDocumentText(extractedText: string, placeholders: MaskPlaceholders): PreparedDocument {
  const normalizedText = normalizeWhitespace(extractedText);
  const classification = classifyDocumentText(normalizedText);
  if (classification !== 'allowed') return { status: 'blocked', reason: classification };

  const allSegments = maskPersonalData(normalizedText, placeholders);
  const segments = truncateSegments(allSegments, MAX_SENT_CHARACTERS);
  const text = joinSegments(segments);
  return {
    status: 'ready',
    preview: {
      segments,
      text,
      maskedCount: segments.filter((segment) => segment.maskKind !== null).length,
      isTruncated: text.length < joinSegments(allSegments).length,
    },
  };
}
