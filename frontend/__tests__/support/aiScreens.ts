import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_CODE } from '../../dev/api/inMemoryServer';
import { TEST_EMAIL } from '../../dev/api/signInTestAccount';
import { createFakePhoto, type FakeFile } from '../../dev/documents/fakeFiles';
import { SAMPLE_DOCUMENTS } from '../../dev/documents/sampleDocuments';
import { saveList } from '../../store/listActions';
import { createTestId } from './builders';
import { pressControl } from './reminderScreens';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export const SIGNED_IN = { premium: true, signedIn: true };
export const INVOICE_PHOTO = createFakePhoto(SAMPLE_DOCUMENTS.en.invoice);

export const TRIP = {
  id: createTestId(),
  destination: 'Lisbon',
  startDate: '2027-03-22',
  endDate: '2027-03-27',
  items: [{ id: createTestId(), text: 'sunglasses', done: false }],
};

export async function scanFile(app: RenderedApp, file: FakeFile = INVOICE_PHOTO) {
  app.services.documents.queueFile(file);
  await app.navigate('Scan');
  await pressControl(app, /^Take a photo/);
}

export async function renderTrip(options: RenderAppOptions = SIGNED_IN) {
  const app = await renderApp({ ...options, seed: (store) => saveList(store, 'trips', TRIP) });
  await app.navigate('Trip', { tripId: TRIP.id });
  return app;
}

export async function submitEmail(app: RenderedApp, email = TEST_EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressControl(app, 'Send me a code');
}

export function enterCode(app: RenderedApp, code = TEST_CODE) {
  return app.act(() => fireEvent.changeText(screen.getByLabelText('Six-digit code'), code));
}
