// Usage: npm run test:e2e [-- FILE_NAME_REGEX]
// All flows run in this process, in sequence, so that they share one web build and one browser.
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, before, describe } from 'node:test';
import { findFiles } from '../scripts/findFiles';
import { closeEnvironment, getEnvironment } from './support/environment';

const loadModule = createRequire(__filename);
const flowPaths = findFiles(path.join(__dirname, 'flows'), '.flow.ts', process.argv[2]);

describe('browser flows', () => {
  before(getEnvironment);
  after(closeEnvironment);
  for (const flowPath of flowPaths) describe(path.basename(flowPath), () => void loadModule(flowPath));
});
