// Usage: npm run train:documents [-- --cross-validate]
// Writes the weights of the document check. Run it after a change to the corpus, the fixtures or the term lists.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { hasMedicalWindow, parseDocumentModel } from '../../domain/documents/documentModel';
import { readCorpus, type CorpusDocument } from './readCorpus';
import { trainModel } from './trainModel';

const WEIGHTS_PATH = path.join(__dirname, '../../domain/documents/documentWeights.json');

/** Scores one file with a model trained on the others. The term lists have seen every file, so this is optimistic. */
function printValidation(documents: CorpusDocument[], fileName: string): void {
  const model = parseDocumentModel(trainModel(documents.filter((document) => document.fileName !== fileName)));
  const isBlocked = ({ hasClinicalTerm, windows }: CorpusDocument): boolean =>
    hasClinicalTerm || hasMedicalWindow(model, windows);
  const formatErrorCount = (isMedical: boolean): string => {
    const cases = documents.filter((document) => document.fileName === fileName && document.isMedical === isMedical);
    return `${cases.filter((document) => isBlocked(document) !== isMedical).length} of ${cases.length}`;
  };
  console.log(`${fileName}: ${formatErrorCount(true)} medical allowed, ${formatErrorCount(false)} ordinary blocked`);
}

const { values: flags } = parseArgs({ options: { 'cross-validate': { type: 'boolean' } } });
const corpus = readCorpus();
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(trainModel(corpus), null, 2)}\n`);
if (flags['cross-validate']) {
  const fileNames = new Set(corpus.filter(({ isFixture }) => !isFixture).map(({ fileName }) => fileName));
  for (const fileName of fileNames) printValidation(corpus, fileName);
}
