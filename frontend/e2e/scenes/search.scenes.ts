import { searchFor } from '../support/browseSteps';
import type { Scene } from '../support/Scene';

function createScene(name: string, query: string): Scene {
  return { name, options: { sampleData: true, premium: true }, steps: (app) => searchFor(app, query) };
}

export const scenes: Scene[] = [
  createScene('intro', ''),
  createScene('results', 'ca'),
  createScene('snippet', 'dent 4512'),
  createScene('no-results', 'Piano'),
];
