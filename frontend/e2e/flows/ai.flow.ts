import assert from 'node:assert/strict';
import { SAMPLE_DOCUMENTS } from '../../dev/documents/sampleDocuments';
import { createPdf } from '../documents/createPdf';
import { scanText } from '../support/aiSteps';
import { pressButton, pressRow } from '../support/pressSteps';
import { startApiServer } from '../support/startApiServer';
import { testFlow } from '../support/testFlow';

// The real server checks the receipt's expiry and dates the quota by its own clock.
const OPTIONS = { premium: true, now: new Date().toISOString().slice(0, 16), timeZone: 'UTC' };

testFlow('signs in to the real server and turns an invoice into a saved reminder', OPTIONS, async (app) => {
  const { page, t } = app;
  const server = await startApiServer();
  try {
    await app.evaluate(({ services }, url) => services.api.setServerUrl(url), server.url);
    await scanText(app, SAMPLE_DOCUMENTS.en.invoice);

    await page.getByRole('checkbox', { name: t('ai.age.declaration') }).click();
    await pressButton(app, t('common.actions.continue'));
    await page.getByLabel(t('ai.signIn.email.label')).fill(' Alice@Example.com ');
    await pressButton(app, t('ai.signIn.email.submit'));
    await page.getByLabel(t('ai.signIn.code.label')).fill(await server.waitForSignInCode());

    const previewedText = await page.getByTestId('document-preview').textContent();
    await page.getByTestId('document-consent').getByText('You have 30 of 30 uses left this month.').waitFor();
    await pressButton(app, t('ai.send'));
    await page.getByTestId('scan-review').getByText('Payment due by 30 March 2027').waitFor();
    await pressButton(app, t('scan.review.create'));
    await pressButton(app, t('common.actions.save'));

    const { reminders, usedCount, requests } = await app.evaluate(({ store, services }) => ({
      reminders: Object.values(store.getState().data.reminders),
      usedCount: store.getState().local.aiUsage?.used,
      requests: services.api.getState().requests,
    }));
    assert.deepEqual(
      reminders.map(({ startDate }) => startDate),
      ['2027-03-30'],
    );
    assert.equal(usedCount, 1);
    assert.deepEqual(
      requests.map(({ route }) => route),
      [
        'POST /auth/request-code',
        'POST /auth/verify',
        'PUT /account/age-declaration',
        'PUT /account/receipt',
        'GET /ai/usage',
        'POST /ai/document',
      ],
    );
    assert.deepEqual(requests.at(-1)?.body, { text: previewedText, language: 'en' });
  } finally {
    await server.close();
  }
});

const BROWSER_OPTIONS = { premium: true, signedIn: true, usesBrowserServices: true };

testFlow('previews the masked text of a real PDF without a request', BROWSER_OPTIONS, async (app) => {
  const lines = [
    'Your water bill for March',
    'Please pay the total by 30 March 2027',
    'Write to billing@water.example',
  ];
  await app.navigate('Scan');
  const fileChooser = app.page.waitForEvent('filechooser');
  await pressRow(app, app.t('scan.sources.file.title'));
  await (await fileChooser).setFiles({ name: 'bill.pdf', mimeType: 'application/pdf', buffer: createPdf([{ lines }]) });

  const previewedText = await app.page.getByTestId('document-preview').textContent();
  assert.equal(previewedText, lines.join('\n').replace('billing@water.example', '[email hidden]'));
  assert.deepEqual(await app.evaluate(({ services }) => services.api.listRoutes()), []);
});
