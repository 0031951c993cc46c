import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findTerms } from '../../domain/documents/findTerms';
import { listWindowFeatures } from '../../domain/documents/listWindowFeatures';
import { tokenizeText } from '../../domain/documents/tokenizeText';
import { foldText } from '../../domain/text/foldText';
import { findFiles } from '../findFiles';

const CORPUS_DIRECTORY = path.join(__dirname, 'corpus');
const FIXTURE_DIRECTORY = path.join(__dirname, '../../__tests__/domain/documents/fixtures');

export interface CorpusDocument {
  fileName: string;
  /** True for a case of the test suite, which the model must get right. */
  isFixture: boolean;
  isMedical: boolean;
  hasClinicalTerm: boolean;
  windows: Set<string>[];
}

function readDocuments(filePath: string, isFixture: boolean): CorpusDocument[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.flatMap((line) => {
    const { text, expected }: { text: string; expected: string } = JSON.parse(line);
    if (expected === 'unreadable') return [];
    const tokens = tokenizeText(foldText(text));
    const matches = findTerms(tokens);
    return {
      fileName: path.basename(filePath),
      isFixture,
      isMedical: expected === 'medical',
      hasClinicalTerm: matches.some(({ kind }) => kind === 'clinical'),
      windows: listWindowFeatures(tokens, matches),
    };
  });
}

/** The documents are model-written and model-labelled; the people in them are invented. */
export function readCorpus(): CorpusDocument[] {
  return [CORPUS_DIRECTORY, FIXTURE_DIRECTORY].flatMap((directory) =>
    findFiles(directory, '.jsonl').flatMap((filePath) => readDocuments(filePath, directory === FIXTURE_DIRECTORY)),
  );
}
