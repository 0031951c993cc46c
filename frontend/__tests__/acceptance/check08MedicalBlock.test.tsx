import { screen } from '@testing-library/react-native';

import { createFakePhoto } from '../../dev/documents/fakeFiles';
import { SAMPLE_DOCUMENTS } from '../../dev/documents/sampleDocuments';
import { scanFile, SIGNED_IN } from '../support/aiScreens';
import { renderApp } from '../support/renderApp';

test.each(['en', 'fr', 'es'] as const)('a prescription (%s) is blocked with no request', async (language) => {
  const app = await renderApp(SIGNED_IN);

  await scanFile(app, createFakePhoto(SAMPLE_DOCUMENTS[language].prescription));

  expect(screen.getByText('Medical documents can’t be analysed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  expect(app.services.api.listRoutes()).toEqual([]);
  expect(app.services.documents.countTemporaryFiles()).toBe(0);
});
