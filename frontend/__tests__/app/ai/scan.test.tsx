import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import { buildCannedProposal } from '../../../dev/api/cannedReplies';
import { createFailingPdf, createFakePdf, createFakePhoto, createStalledPdf } from '../../../dev/documents/fakeFiles';
import { SAMPLE_DOCUMENTS } from '../../../dev/documents/sampleDocuments';
import type { DocumentProposal } from '../../../domain/ai/proposals';
import { MAX_DOCUMENT_BYTES } from '../../../domain/documents/documentLimits';
import { REQUEST_TIMEOUT_MS } from '../../../store/account/requests';
import { INVOICE_PHOTO, scanFile, SIGNED_IN } from '../../support/aiScreens';
import { listReminders } from '../../support/editorScreens';
import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const MASKED_INVOICE = SAMPLE_DOCUMENTS.en.invoice
  .replace('GB29 NWBK 6016 1331 9268 19', '[IBAN hidden]')
  .replace('020 7946 0958', '[phone hidden]')
  .replace('billing@brightwell.example', '[email hidden]');

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

async function renderConsent() {
  const app = await renderApp(SIGNED_IN);
  await scanFile(app);
  return app;
}

async function renderReview() {
  const app = await renderConsent();
  await pressControl(app, 'Send');
  return app;
}

async function saveReview(app: RenderedApp) {
  await pressControl(app, 'Create reminder');
  await pressControl(app, 'Save');
}

describe('reading', () => {
  test.each([
    ['This file is damaged', createFailingPdf('corrupt')],
    ['This PDF has a password', createFailingPdf('passwordProtected')],
    ['This PDF has too many pages', createFakePdf(Array(31).fill('Page'))],
    ['This file is too large', { ...INVOICE_PHOTO, sizeBytes: MAX_DOCUMENT_BYTES + 1 }],
    ['This type of file isn’t supported', { ...INVOICE_PHOTO, name: 'bill.zip', mimeType: 'application/zip' }],
    ['Couldn’t read this document', createFakePhoto('Total 12')],
  ])('says "%s" and deletes the copy', async (title, file) => {
    const app = await renderApp(SIGNED_IN);
    await scanFile(app, file);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.services.documents.countTemporaryFiles()).toBe(0);
  });

  test('offers the system settings when the camera is refused', async () => {
    const app = await renderApp({
      ...SIGNED_IN,
      beforeLaunch: ({ documents }) => documents.setCameraPermission(false),
    });
    const openAppSettings = jest.spyOn(app.services.links, 'openAppSettings');
    await scanFile(app);
    await pressControl(app, 'Open settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the Editor from a medical block', async () => {
    const app = await renderApp(SIGNED_IN);
    await scanFile(app, createFakePhoto(SAMPLE_DOCUMENTS.en.prescription));
    await pressControl(app, 'Create it by hand');
    expect(listRouteNames()).toEqual(['Tabs', 'Editor']);
  });

  test('shows the page being read, and Cancel deletes the copy', async () => {
    const app = await renderApp(SIGNED_IN);
    await scanFile(app, createStalledPdf(8));
    expect(screen.getByText('Page 1 of 8')).toBeOnTheScreen();
    await pressControl(app, 'Cancel');
    expect(screen.getByRole('button', { name: /^Take a photo/ })).toBeOnTheScreen();
    expect(app.services.documents.countTemporaryFiles()).toBe(0);
  });

  test('continues with the photo of a destroyed activity, before any sync', async () => {
    const app = await renderApp(SIGNED_IN);
    const getEntitlement = jest.spyOn(app.services.billing, 'getEntitlement');
    await app.restart(() => {
      app.services.documents.setPendingFile(INVOICE_PHOTO);
    });
    expect(screen.getByTestId('document-preview')).toHaveTextContent(MASKED_INVOICE);
    expect(getEntitlement).not.toHaveBeenCalled();
    expect(app.services.api.listRoutes()).toEqual([]);
  });
});

describe('consent', () => {
  test('sends exactly the previewed text', async () => {
    const app = await renderConsent();
    expect(screen.getByTestId('document-preview')).toHaveTextContent(MASKED_INVOICE);
    await pressControl(app, 'Send');
    expect(app.services.api.getState().requests).toMatchObject([{ body: { text: MASKED_INVOICE, language: 'en' } }]);
  });

  test('shows where a long text is cut', async () => {
    const app = await renderApp(SIGNED_IN);
    await scanFile(app, createFakePhoto(`${SAMPLE_DOCUMENTS.en.invoice}\n`.repeat(90)));
    expect(screen.getByText(/^The text is cut here/)).toBeOnTheScreen();
  });

  test('calls neither the app store nor the server on return from the camera', async () => {
    const app = await renderConsent();
    const getEntitlement = jest.spyOn(app.services.billing, 'getEntitlement');
    await app.act(() => app.services.device.enterForeground());
    expect(getEntitlement).not.toHaveBeenCalled();
    expect(app.services.api.listRoutes()).toEqual([]);
  });

  test('sends the receipt of a renewal once the screen has closed', async () => {
    const app = await renderConsent();
    await app.advanceTime(60_000);
    app.services.billing.grantSubscription();
    await pressControl(app, 'Cancel');
    await pressControl(app, 'Back');
    expect(app.services.api.listRoutes()).toEqual(['PUT /account/receipt']);
  });

  test('sends once for a double tap', async () => {
    const app = await renderConsent();
    const sendButton = screen.getByRole('button', { name: 'Send' });
    await app.act(() => [fireEvent.press(sendButton), fireEvent.press(sendButton)]);
    expect(app.services.api.listRoutes()).toEqual(['POST /ai/document']);
  });

  test('keeps the preview after a timeout', async () => {
    const app = await renderConsent();
    app.services.api.setDelay(2 * REQUEST_TIMEOUT_MS);
    await pressControl(app, 'Send');
    await app.advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText('Service unavailable, try later')).toBeOnTheScreen();
    expect(screen.getByTestId('document-preview')).toHaveTextContent(MASKED_INVOICE);
  });

  test('aborts the request when the user leaves', async () => {
    const app = await renderConsent();
    app.services.api.setDelay(5_000);
    await pressControl(app, 'Send');
    await pressControl(app, 'Back');
    await app.advanceTime(5_000);
    expect(app.services.api.getState().abortedCount).toBe(1);
    expect(listRouteNames()).toEqual(['Tabs']);
  });
});

describe('review', () => {
  test('shows the source line of the date and of the amount', async () => {
    await renderReview();
    expect(screen.getByText('Payment due by 30 March 2027')).toBeOnTheScreen();
    expect(screen.getByText('Total to pay: £84.60')).toBeOnTheScreen();
  });

  test('saves a corrected title', async () => {
    const app = await renderReview();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Brightwell bill');
    await saveReview(app);
    expect(listReminders(app)).toMatchObject([{ title: 'Brightwell bill' }]);
  });

  test('offers the corrected amount as an expense', async () => {
    const app = await renderReview();
    fireEvent.changeText(screen.getByLabelText('Amount (optional)'), '48.60');
    await saveReview(app);
    expect(screen.getByText('Add £48.60 to your expenses?')).toBeOnTheScreen();
  });

  test('leaves the stack once the Editor has saved', async () => {
    await saveReview(await renderReview());
    expect(listRouteNames()).toEqual(['Tabs', 'Editor']);
  });

  test('is still there when the Editor is closed without saving', async () => {
    const app = await renderReview();
    await pressControl(app, 'Create reminder');
    await pressControl(app, 'Close');
    await pressControl(app, 'Discard');
    expect(listRouteNames()).toEqual(['Tabs', 'ScanReview']);
  });

  test('asks before the proposal is discarded', async () => {
    const app = await renderReview();
    await pressControl(app, 'Close');
    await pressControl(app, 'Discard');
    expect(listRouteNames()).toEqual(['Tabs']);
  });
});

describe('the expense offer', () => {
  async function renderProposal(fields: Partial<DocumentProposal>) {
    const app = await renderApp(SIGNED_IN);
    const proposal = buildCannedProposal({ text: SAMPLE_DOCUMENTS.en.invoice, language: 'en' });
    await app.navigate('ScanReview', { proposal: { ...proposal, ...fields } });
    return app;
  }

  test.each([
    ['standard', 'monthly'],
    ['renewal', 'yearly'],
    ['purchase', 'monthly'],
  ] as const)('links an expense to a %s proposal that repeats %s', async (type, recurrence) => {
    const app = await renderProposal({ type, recurrence });
    await saveReview(app);
    await pressControl(app, app.t('editor.expenseOffer.add.confirm'));
    expect(app.store.getState().data.expenses).toMatchObject([
      { price: { amount: 8460, currency: 'GBP' }, period: recurrence, reminderId: listReminders(app)[0]!.id },
    ]);
  });

  test.each(['renewal', 'purchase'] as const)('is made for a %s saved as a standard reminder', async (type) => {
    const app = await renderProposal({ type });
    await pressControl(app, 'Create reminder');
    await pressControl(app, app.t('editor.types.standard'), 'radio');
    await pressControl(app, 'Save');
    expect(screen.getByText('Add £84.60 to your expenses?')).toBeOnTheScreen();
  });

  test('is not made for a one-off purchase', async () => {
    await saveReview(await renderProposal({ type: 'purchase', date: '2029-03-30' }));
    expect(listRouteNames()).toEqual(['Tabs']);
  });
});
