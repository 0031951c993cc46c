import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ParsedPhrase, PhraseOptions } from '../../../domain/quickAdd/parsePhrase';

export interface PhraseCase extends PhraseOptions {
  text: string;
  expected: Omit<ParsedPhrase, 'ranges'>;
}

/** Reads a file of model-written, model-labelled phrases from the fixtures directory. */
export function readPhraseCases(fileName: string): PhraseCase[] {
  const lines = readFileSync(join(__dirname, '../../fixtures', fileName), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => JSON.parse(line));
}
