import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The fixtures are model-written and model-labelled; the people in them are invented. */
export const DOCUMENT_CASES: { name: string; text: string; expected: string }[] = [
  'samples',
  'borderline',
  'varied',
  'regional',
  'mixed',
  'subtle',
  'overlapping',
  'administrative',
].flatMap((fileName) =>
  readFileSync(path.join(__dirname, 'fixtures', `${fileName}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line, index) => ({ name: `${fileName}.jsonl:${index + 1}`, ...JSON.parse(line) })),
);

export const PLACEHOLDERS = { iban: '[IBAN]', card: '[card]', nationalId: '[ID]', email: '[email]', phone: '[phone]' };
