import { createHash } from 'node:crypto';

export interface PdfPage {
  /** Lines of real text, in Latin-1. */
  lines?: string[];
  /** Fills the page with a bitmap that is black on its left half, as a scanner's output would fill it. */
  isScanned?: boolean;
}

const PAGE_SIZE = '595 842';
const SCAN_OBJECT = createStream(
  '/Subtype /Image /Width 8 /Height 1 /BitsPerComponent 1 /ColorSpace /DeviceGray',
  '\x0f',
);
const FONT_OBJECT = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>';
const FIRST_PAGE_OBJECT_NUMBER = 5;

function createStream(dictionary: string, content: string): string {
  return `<< ${dictionary} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function createPageObjects({ lines = [], isScanned = false }: PdfPage, objectNumber: number): string[] {
  const text = lines.map((line) => `<${Buffer.from(line, 'latin1').toString('hex')}> Tj T*`).join('\n');
  const scan = isScanned ? 'q 595 0 0 842 0 0 cm /Scan Do Q' : '';
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_SIZE}] /Contents ${objectNumber + 1} 0 R ` +
      '/Resources << /Font << /Text 3 0 R >> /XObject << /Scan 4 0 R >> >> >>',
    createStream('', `${scan}\nBT /Text 11 Tf 14 TL 50 790 Td\n${text}\nET`),
  ];
}

/** A standard security handler whose hashes the empty password does not match. */
function createEncryptionEntries(): string {
  const hash = createHash('sha256').update('password').digest('hex');
  return `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${hash}> /U <${hash}> >> /ID [<00> <00>]`;
}

export function createPdf(pages: PdfPage[], { isPasswordProtected = false } = {}): Buffer {
  const getObjectNumber = (pageIndex: number): number => FIRST_PAGE_OBJECT_NUMBER + 2 * pageIndex;
  const pageReferences = pages.map((_, pageIndex) => `${getObjectNumber(pageIndex)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences}] >>`,
    FONT_OBJECT,
    SCAN_OBJECT,
    ...pages.flatMap((page, pageIndex) => createPageObjects(page, getObjectNumber(pageIndex))),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isPasswordProtected ? createEncryptionEntries() : ''} >>`;
  return Buffer.from(`${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
}
