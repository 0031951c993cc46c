import { screen } from '@testing-library/react-native';

import { scanFile, SIGNED_IN } from '../support/aiScreens';
import { listReminders } from '../support/editorScreens';
import { pressControl } from '../support/reminderScreens';
import { renderApp } from '../support/renderApp';

test('nothing is sent before Send, and no reminder exists before the user saves it', async () => {
  const app = await renderApp(SIGNED_IN);
  const { api } = app.services;

  await scanFile(app);
  await pressControl(app, 'Cancel');

  expect(api.listRoutes()).toEqual([]);
  expect(app.store.getState().data.settings.aiConsentLog).toEqual([]);

  await scanFile(app);
  const preview = screen.getByTestId('document-preview');
  expect(preview).toHaveTextContent(/transfer to \[IBAN hidden\]/);
  await pressControl(app, 'Send');

  expect(api.listRoutes()).toEqual(['POST /ai/document']);
  expect(app.store.getState().data.settings.aiConsentLog).toEqual([app.services.device.getNow()]);
  expect(screen.getByText(/may be incomplete or wrong/)).toBeOnTheScreen();
  expect(listReminders(app)).toEqual([]);

  await pressControl(app, 'Create reminder');
  expect(listReminders(app)).toEqual([]);

  await pressControl(app, 'Save');
  expect(listReminders(app)).toMatchObject([{ title: 'Pay the electricity bill', startDate: '2027-03-30' }]);
});
