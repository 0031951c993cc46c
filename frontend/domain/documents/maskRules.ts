export type MaskKind = 'iban' | 'card' | 'nationalId' | 'email' | 'phone';

interface MaskRule {
  kind: MaskKind;
  /** Masks the whole match or, when the pattern starts with a label, the capture group that ends it. */
  pattern: RegExp;
  isValid?: (value: string, precedingText: string) => boolean;
}

// Every quantifier in this file is bounded, which keeps matching linear in the length of the text.
const raw = String.raw;

/** A value does not start inside a longer word, code or number, but may follow another one after a slash. */
const VALUE_START = raw`(?<![a-z\d])(?:(?<!\d[.,/-]|[a-z][_/-](?=\d))|(?<=[\d .]{9}/))`;
/** A value does not end inside a word, a date, a time or an amount. */
const VALUE_END = raw`(?![a-z\d]|[.,:-]\d|/(?![\d .]{9})\d| ?(?:[€$£%](?! ?\d)|(?:eur|euros?|usd|gbp|chf|mxn|fcfa)\b))`;
/** What stands between a label and its value: "no.", "n.º", "number", "is", punctuation. */
const LABEL_GAP = raw`(?:[\s.:#()°º-]|n[o°º]|n\.|nr|num\.|number|num[eé]ro|is|est|es|us|on|at|au|al|le|el){0,10}`;

const compileShapes = (shapes: string[]): RegExp =>
  new RegExp(raw`(?=[(+\d]|\b[a-z]{1,4}[ -]?\d)${VALUE_START}(?:${shapes.join('|')})${VALUE_END}`, 'gi');

const compileLabelled = (labels: string, value: string): RegExp =>
  new RegExp(raw`\b(?:${labels})${LABEL_GAP}(${value})${VALUE_END}`, 'gi');

const countDigits = (value: string): number => value.replace(/\D/g, '').length;

const REFERENCE_WORDS =
  raw`invoice|inv|bill|receipt|order|quote|ref|r[eé]f[eé]rence|contract|policy|serial|tracking|booking|meter|` +
  raw`facture|commande|devis|contrat|police|dossier|s[eé]rie|compteur|` +
  raw`factura|recibo|pedido|presupuesto|referencia|contrato|p[oó]liza|expediente|folio|contador`;
const NUMBER_WORDS = raw`(?:#|\bn\.?[°º]|\b(?:no|number|num[eé]ro|n[uú]m(?:ero)?|id)\b)`;
/** "Invoice:" before a value. */
const REFERENCE_LABEL = new RegExp(raw`\b(?:${REFERENCE_WORDS})[\s.:]{0,4}$`, 'i');
/** "Invoice of 3 May no.", "Customer ID" or "N° de facture" before a value. */
const REFERENCE_NUMBER_LABEL = new RegExp(
  raw`(?:\b(?:(?:${REFERENCE_WORDS})\b[^\n:]{0,24}|(?:customer|account) )${NUMBER_WORDS}|` +
    raw`${NUMBER_WORDS}\.? ?(?:de )?(?:${REFERENCE_WORDS}|cliente?)|\b(?:sire[nt]|rcs)\b[a-z ]{0,16})[\s.:]{0,4}$`,
  'i',
);
const DATE =
  /(?:^|\D)(?:[0-3]?\d([./-])[0-3]?\d\1(?:19|20)\d\d|(?:19|20)\d\d([./-])[01]\d\2[0-3]\d)(?!\d)|^[0-3]\d([./-])[01]\d\3\d\d /;

/** A value with spaces needs the explicit label: "Questions about your bill: 020 7946 0958" is no invoice number. */
function isReference(value: string, precedingText: string): boolean {
  return REFERENCE_NUMBER_LABEL.test(precedingText) || (!value.includes(' ') && REFERENCE_LABEL.test(precedingText));
}

/** For values recognised by shape alone: an invoice number or a date can have the same shape. */
function isNotReferenceOrDate(value: string, precedingText: string): boolean {
  return !isReference(value, precedingText) && !/[€$£] ?$/.test(precedingText) && !DATE.test(value);
}

function hasValidLuhnChecksum(value: string): boolean {
  const sum = [...value.replace(/\D/g, '')].reverse().reduce((total, character, index) => {
    const product = Number(character) * (index % 2 === 0 ? 1 : 2);
    return total + (product > 9 ? product - 9 : product);
  }, 0);
  return sum % 10 === 0;
}

/** The exact length keeps a following date or amount out of the match. The checksum is ignored, as OCR errors break it. */
const IBAN_COUNTRIES_BY_LENGTH = {
  15: 'NO',
  16: 'BE',
  18: 'DK|FI|NL',
  19: 'SI',
  20: 'AT|EE|LT|LU',
  21: 'CH|HR|LI|LV',
  22: 'BG|CR|DE|GB|IE|RS',
  23: 'AE|GI|IL',
  24: 'AD|CZ|ES|RO|SA|SE|SK|TN',
  25: 'PT',
  26: 'DZ|IS|TR',
  27: 'CM|FR|GA|GR|IT|MC|MG|SM',
  28: 'BJ|CI|CY|DO|GT|HU|LB|MA|ML|PL|SN|SV',
  29: 'BR|UA',
  30: 'MU',
  31: 'MT',
};
const IBAN_SHAPES = Object.entries(IBAN_COUNTRIES_BY_LENGTH).map(
  ([length, countries]) => raw`(?:${countries}) ?[\dOIl]{2}(?:[\s.-]{0,2}[a-z\d*]){${Number(length) - 4}}`,
);

const NATIONAL_ID_SHAPES = [
  raw`[12] ?\d\d ?[01]\d ?(?:\d\d|2[ab]) ?\d{3} ?\d{3}(?:[ /]{0,3}\d\d)?`, // France: NIR
  raw`\d\d\.\d\d\.\d\d-\d{3}\.\d\d`, // Belgium: national register number
  raw`756[. ]?\d{4}[. ]?\d{4}[. ]?\d\d`, // Switzerland: AVS
  raw`\d{3}-\d\d-\d{4}`, // United States: SSN, ITIN
  raw`[a-ceghj-tw-z]{2} ?\d\d ?\d\d ?\d\d ?[a-d]`, // United Kingdom: National Insurance number
  raw`\d{7}[a-w][abhw]?`, // Ireland: PPSN
  raw`(?:\d{8}|\d\d\.\d{3}\.\d{3}|[xyz][ -]?\d{7}|[xyz]-?\d\.\d{3}\.\d{3})(?:-?[a-z]| [b-df-hj-np-tv-xz])`, // Spain: DNI, NIE
  raw`\d\d[ /-]\d{8}[ /-]\d\d`, // Spain: social security number
  raw`[a-z]{4}\d{6}(?:[hmx][a-z]{5}[a-z\d]\d|[a-z\d]{2}[\da])`, // Mexico: CURP, RFC
  raw`\d{1,2}\.\d{3}\.\d{3}-[\dk]`, // Chile: RUN; Uruguay: CI
  raw`2[0347]-\d\d\.?\d{3}\.?\d{3}-\d`, // Argentina: CUIL
  raw`\d{3}-\d{7}-\d`, // Dominican Republic: cédula
  raw`[ve]-\d{1,2}\.\d{3}\.\d{3}`, // Venezuela: cédula
];
const NATIONAL_ID_LABELS =
  raw`ssn|sin(?= ?[:#]| \d{3}[ -]\d{3}[ -])|social (?:security|insurance)|national (?:insurance|id|identity)|nino|ni(?= n)|` +
  raw`pps|ppsn|tfn|tax (?:file|id)|utr|ird|itin|passport|id(?:entity)? card|id(?= n)|driv(?:ing|er['’]?s) licen[cs]e|` +
  raw`s[eé]curit[eé] sociale|s[eé]cu|ss|nir|nas|assurance sociale|niss|registre national|avs|cni|cin|n(?:um[eé]ro|°) fiscal|` +
  raw`(?:carte|pi[eè]ce) (?:nationale )?d['’]identit[eé]|passeport|titre de s[eé]jour|permis de conduire|` +
  raw`d\.?n\.?i|n\.?i\.?[ef]|curp|rfc|ru[tn]|cui[lt]?|dui|dpi|nss|nuss|naf|c\.c|c\.i|cc(?= ?[:n])|pasaporte|seguridad social|` +
  raw`(?:c[eé]dula|documento|carn[eé]t?)(?: nacional)? de (?:identidad|ciudadan[ií]a)|c[eé]dula`;
/** Either one run of letters and digits, or groups of digits with an optional prefix and check letter. */
const NATIONAL_ID_VALUE = raw`(?=[a-z]{0,5}\d{1,8}[a-z])[a-z\d]{7,18}|(?:[a-z]{1,2}[ -]?)?\d(?:[ ./-]?\d){5,14}(?:-?[a-z]| [a-d])?`;

const INTERNATIONAL_PREFIX = raw`\(?(?:\+ ?|00(?=[1-9]\d{0,2}[ )]))`;
const createDigitsPattern = (count: string): string => raw`(?:\)? ?\(0\))?(?:[ .()-]{0,2}\d){${count}}`;

const PHONE_SHAPES = [
  // International. Where the country's numbers have one length, a following day of the month stays out of the match.
  raw`${INTERNATIONAL_PREFIX}(?:(?:33|34|41|51|56|61)${createDigitsPattern('9')}|(?:1|44|52|57|58)${createDigitsPattern('10')}|[2-9]\d{0,2}${createDigitsPattern('7,11')})`,
  raw`0[1-9](?:(?: \d\d){4}|(?:\.\d\d){4}|(?:-\d\d){4}|\d{8,9})`, // France; unspaced United Kingdom
  raw`0 ?8\d\d(?: \d{3} \d{3}|(?: \d\d){3})`, // France: special rates
  raw`0[1-9]\d{0,2}[ /]\d{2,3}[ .]\d\d[ .]\d\d`, // Belgium, Switzerland
  raw`\(?0[1-9]\d{0,3}\)?[ -](?:\d{3,4}[ -]\d{3,4}|\d{6,7})`, // United Kingdom, Ireland, Australia
  raw`(?:1[ .-])?(?:\(\d{2,3}\) ?|[2-9]\d\d[ .-])\d{3,4}[ .-]\d{4}`, // North America, Colombia
  raw`[6-9]\d\d(?:(?:[ .-]\d{3}){2}|(?:[ .-]\d\d){3}|\d{6})|[89]\d[ .]\d{3}[ .]\d\d[ .]\d\d`, // Spain, Peru
  raw`(?:11|33|55|56|81|9)[ -]\d{4}[ -]\d{4}`, // Mexico, Argentina, Chile
];
const PHONE_LABELS =
  raw`t[eé]l(?:[eé]?(?:phone|fono|f))?|tf?no|tlfn?o?|phone|ph|mobile|mob|cell|fax|call|text|whatsapp|` +
  raw`portable|gsm|appelez|joignable|m[oó]vil|cel(?:ular)?|llame|ll[aá]m[ae]nos`;

const EMAIL_CHARACTER = raw`[\wà-öø-ÿ%+'-]`;

/** In order of precedence: a rule cannot mask text that an earlier rule has masked. */
export const MASK_RULES: readonly MaskRule[] = [
  {
    kind: 'email',
    pattern: new RegExp(
      raw`(?<!${EMAIL_CHARACTER}\.?)(?:${EMAIL_CHARACTER}{1,64}\.){0,6}${EMAIL_CHARACTER}{1,64} ?@ ?` +
        raw`(?:[a-zà-öø-ÿ\d-]{1,63}\.){1,5}[a-z][a-z01]{1,23}`,
      'gi',
    ),
  },
  {
    kind: 'iban',
    pattern: new RegExp(raw`(?:\b|(?<=iban))(?=[a-z]{2} ?[\dOIl]{2})(?:${IBAN_SHAPES.join('|')})(?![a-z\d])`, 'gi'),
    // A VAT number starts like an IBAN, and the words after it can add up to an IBAN's length.
    isValid: (value, precedingText) =>
      !/[a-z]{5}/i.test(value.replace(/x/gi, '0')) && countDigits(value) >= 6 && !isReference(value, precedingText),
  },
  {
    // An IBAN of which OCR lost a character, and domestic account numbers.
    kind: 'iban',
    pattern: compileLabelled(
      'iban|rib|ccc|clabe|cbu|bank account|routing|compte bancaire|cuenta (?:bancaria|corriente|de cargo)',
      raw`(?:[a-z]{2}[\dOIl]{2}(?: ?[a-z]{4})?[ -]?)?\d(?:[ -]?[\dO]){7,29}`,
    ),
  },
  {
    kind: 'iban',
    pattern: compileLabelled(
      'sort code',
      raw`\d\d[ -]?\d\d[ -]?\d\d(?:[\s,;]{1,3}(?:account|acc|a/c)${LABEL_GAP}\d{8})?`,
    ),
  },
  { kind: 'iban', pattern: compileLabelled('account', raw`\d{8}(?=[\s,;]{1,3}sort code)`) },
  { kind: 'iban', pattern: compileShapes([raw`\d{4}[ -]\d{4}[ -]\d\d[ -]\d{10}`, raw`\d{5} \d{5} [a-z\d]{11} \d\d`]) },
  {
    kind: 'card',
    pattern: compileLabelled(
      'card|visa|mastercard|amex|carte(?: bancaire)?|cb|tarjeta',
      raw`\d{4}(?:[ -]?[\dO]{4}){3}|\d{13,19}`,
    ),
  },
  {
    kind: 'card',
    pattern: compileShapes([raw`[2-6]\d{3}(?:[ .-]\d{4}){3}`, raw`3\d{3}[ -]\d{6}[ -]\d{4,5}`, raw`[2-6]\d{14,15}`]),
    // The printed grouping of a Visa or Mastercard number is evidence enough, since one misread digit breaks the checksum.
    isValid: (value, precedingText) =>
      (hasValidLuhnChecksum(value) || /^[45]\d{3}\D/.test(value)) && !isReference(value, precedingText),
  },
  { kind: 'nationalId', pattern: compileShapes(NATIONAL_ID_SHAPES), isValid: isNotReferenceOrDate },
  {
    kind: 'nationalId',
    pattern: compileLabelled(NATIONAL_ID_LABELS, NATIONAL_ID_VALUE),
    isValid: (value) => countDigits(value) >= 5 && !DATE.test(value),
  },
  {
    kind: 'phone',
    pattern: compileShapes(PHONE_SHAPES),
    isValid: (value, precedingText) => countDigits(value) >= 9 && isNotReferenceOrDate(value, precedingText),
  },
  {
    kind: 'phone',
    pattern: compileLabelled(PHONE_LABELS, raw`\(?\+?[\dO](?:[ .()-]{0,2}[\dOl]){6,12}`),
    isValid: (value) => countDigits(value) >= 6 && !DATE.test(value),
  },
];
