import Papa from 'papaparse';

/** Spreadsheets evaluate a cell that starts with one of these, also after white space or in full width. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** Without it, Excel decodes the file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets split on semicolons where the comma is the decimal separator. */
export function getCsvDelimiter(formattedFraction: string): ',' | ';' {
  return formattedFraction.includes(',') ? ';' : ',';
}

/** Returns one CRLF-terminated line for each of `rows`. A cell that would be a formula gets a leading apostrophe. */
export function serializeCsv(rows: string[][], delimiter: string): string {
  // Quoting every cell keeps it whole in a spreadsheet that splits on the other delimiter too.
  return `${Papa.unparse(rows, { delimiter, quotes: true, escapeFormulae: FORMULA_START })}\r\n`;
}
