import { scanFile, SIGNED_IN } from '../../support/aiScreens';
import { renderApp } from '../../support/renderApp';

const mockLoadedModules: string[] = [];

jest.mock('../../../domain/documents/termIndex', () => {
  mockLoadedModules.push('termIndex');
  return jest.requireActual('../../../domain/documents/termIndex');
});
jest.mock('../../../domain/documents/maskRules', () => {
  mockLoadedModules.push('maskRules');
  return jest.requireActual('../../../domain/documents/maskRules');
});

test('the term lists and the masking rules load with the first document, not at launch', async () => {
  const app = await renderApp(SIGNED_IN);
  expect(mockLoadedModules).toEqual([]);
  await scanFile(app);
  expect(mockLoadedModules.sort()).toEqual(['maskRules', 'termIndex']);
});
