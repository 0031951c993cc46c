import type { FakeFile } from '../../dev/documents/fakeFiles';
import { SAMPLE_DOCUMENTS } from '../../dev/documents/sampleDocuments';
import type { TripSuggestion } from '../../domain/ai/proposals';
import type { ExtractionFailureReason } from '../../services/documents/TextExtractor';
import { scanText } from '../support/aiSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton, pressRow } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

const SIGNED_IN = { premium: true, signedIn: true };
const WITH_TRIP = { ...SIGNED_IN, sampleData: true };

interface FileFault extends Partial<Pick<FakeFile, 'name' | 'mimeType' | 'sizeBytes'>> {
  reason?: ExtractionFailureReason;
}

async function getSamples(app: AppDriver) {
  return SAMPLE_DOCUMENTS[await app.evaluate(({ store }) => store.getState().data.settings.language)];
}

async function scanInvoice(app: AppDriver) {
  await scanText(app, (await getSamples(app)).invoice);
}

async function sendInvoice(app: AppDriver) {
  await scanInvoice(app);
  await pressButton(app, app.t('ai.send'));
}

async function scanFailingFile(app: AppDriver, fault: FileFault) {
  await app.navigate('Scan');
  await app.evaluate(({ services }, { reason = 'extractionFailed', ...fileFields }) => {
    services.documents.queueFile({
      name: 'contract.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1,
      ...fileFields,
      extractText: async () => ({ status: 'failed', reason }),
    });
  }, fault);
  await pressRow(app, app.t('scan.sources.file.title'));
}

async function submitEmail(app: AppDriver, email = 'alice.fenwick@example.com') {
  await app.navigate('SignIn');
  await app.page.getByLabel(app.t('ai.signIn.email.label')).fill(email);
  await pressButton(app, app.t('ai.signIn.email.submit'));
}

async function askForSuggestions(app: AppDriver) {
  await app.navigate('Trip', { tripId: await app.evaluate(({ store }) => store.getState().data.trips[0]!.id) });
  await pressButton(app, app.t('ai.trip.suggest'));
}

function queueSuggestions(app: AppDriver, suggestions: TripSuggestion[]) {
  const usage = { periodStart: '2027-03-01', resetAt: '2027-04-01T00:00:00Z', used: 1, limit: 30 };
  return app.evaluate(({ services }, body) => services.api.queueReply({ status: 200, body }), { suggestions, usage });
}

async function openAiSettings(app: AppDriver) {
  await app.navigate('Settings');
  await app.page
    .getByRole('heading', { name: app.t('ai.settings.title') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

export const scenes: Scene[] = [
  { name: 'age-gate', options: { premium: true }, steps: (app) => app.navigate('AgeGate') },
  { name: 'sign-in-email', options: { premium: true }, steps: (app) => app.navigate('SignIn') },
  { name: 'sign-in-invalid-email', options: { premium: true }, steps: (app) => submitEmail(app, 'alice@example') },
  {
    name: 'sign-in-offline',
    options: { premium: true },
    async steps(app) {
      await app.evaluate(({ services }) => services.connectivity.setOffline(true));
      await submitEmail(app);
    },
  },
  {
    name: 'sign-in-code',
    options: { premium: true },
    async steps(app) {
      await submitEmail(app);
      await app.page.getByLabel(app.t('ai.signIn.code.label')).fill('481');
    },
  },
  {
    name: 'sign-in-wrong-code',
    options: { premium: true },
    async steps(app) {
      await submitEmail(app);
      await app.page.getByLabel(app.t('ai.signIn.code.label')).fill('000000');
      await app.evaluate(({ services }) => services.device.advanceClock(60_000));
      await app.page.getByRole('button', { name: app.t('ai.signIn.code.resend') }).waitFor();
    },
  },
  { name: 'scan-sources', options: SIGNED_IN, steps: (app) => app.navigate('Scan') },
  {
    name: 'scan-quota-exhausted',
    options: SIGNED_IN,
    async steps(app) {
      await app.evaluate(({ store, actions }) => {
        actions.updateLocalState(store, { aiUsage: { ...store.getState().local.aiUsage!, used: 30 } });
      });
      await app.navigate('Scan');
    },
  },
  {
    name: 'scan-reading',
    options: SIGNED_IN,
    async steps(app) {
      await app.navigate('Scan');
      await app.evaluate(({ services }) => {
        services.documents.queueFile({
          name: 'contract.pdf',
          mimeType: 'application/pdf',
          sizeBytes: 1,
          extractText: ({ onProgress }) => new Promise(() => onProgress({ pageNumber: 3, pageCount: 8 })),
        });
      });
      await pressRow(app, app.t('scan.sources.file.title'));
    },
  },
  {
    name: 'scan-medical',
    options: SIGNED_IN,
    steps: async (app) => scanText(app, (await getSamples(app)).prescription),
  },
  { name: 'scan-unreadable', options: SIGNED_IN, steps: (app) => scanText(app, SAMPLE_DOCUMENTS.en.unreadable) },
  {
    name: 'scan-camera-denied',
    options: SIGNED_IN,
    async steps(app) {
      await app.evaluate(({ services }) => services.documents.setCameraPermission(false));
      await scanInvoice(app);
    },
  },
  { name: 'scan-password', options: SIGNED_IN, steps: (app) => scanFailingFile(app, { reason: 'passwordProtected' }) },
  { name: 'scan-corrupt', options: SIGNED_IN, steps: (app) => scanFailingFile(app, { reason: 'corrupt' }) },
  { name: 'scan-too-many-pages', options: SIGNED_IN, steps: (app) => scanFailingFile(app, { reason: 'tooManyPages' }) },
  { name: 'scan-too-large', options: SIGNED_IN, steps: (app) => scanFailingFile(app, { sizeBytes: 2 ** 30 }) },
  {
    name: 'scan-unsupported',
    options: SIGNED_IN,
    steps: (app) => scanFailingFile(app, { name: 'bills.zip', mimeType: 'application/zip' }),
  },
  {
    name: 'scan-picker-failed',
    options: SIGNED_IN,
    async steps(app) {
      await app.evaluate(({ services }) => services.documents.setPickerFails(true));
      await app.navigate('Scan');
      await pressRow(app, app.t('scan.sources.file.title'));
    },
  },
  {
    name: 'scan-extraction-failed',
    options: SIGNED_IN,
    steps: (app) => scanFailingFile(app, { reason: 'extractionFailed' }),
  },
  { name: 'consent', options: SIGNED_IN, steps: scanInvoice },
  {
    name: 'consent-cut',
    options: SIGNED_IN,
    async steps(app) {
      await scanText(app, `${(await getSamples(app)).invoice}\n`.repeat(90));
      await app.page
        .getByTestId('document-preview')
        .evaluate((preview) => preview.parentElement?.nextElementSibling?.scrollIntoView());
    },
  },
  {
    name: 'consent-offline',
    options: SIGNED_IN,
    async steps(app) {
      await app.evaluate(({ services }) => services.connectivity.setOffline(true));
      await sendInvoice(app);
    },
  },
  {
    name: 'scan-sending',
    options: SIGNED_IN,
    async steps(app) {
      await app.evaluate(({ services }) => services.api.setDelay(60_000));
      await sendInvoice(app);
    },
  },
  { name: 'review', options: SIGNED_IN, steps: sendInvoice },
  {
    name: 'review-end',
    options: SIGNED_IN,
    async steps(app) {
      await sendInvoice(app);
      await app.page.getByLabel(app.t('scan.review.notes')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'review-incomplete',
    options: SIGNED_IN,
    async steps(app) {
      const unknownFields = { title: null, type: null, date: null, time: null, recurrence: null, notes: null };
      const amountFields = { amount: '129.9', currency: null, amountSourceLine: null };
      await app.navigate('ScanReview', { proposal: { ...unknownFields, ...amountFields, dateSourceLine: null } });
      await pressButton(app, app.t('scan.review.create'));
    },
  },
  { name: 'trip-consent', options: WITH_TRIP, steps: askForSuggestions },
  {
    name: 'trip-sending',
    options: WITH_TRIP,
    async steps(app) {
      await app.evaluate(({ services }) => services.api.setDelay(60_000));
      await askForSuggestions(app);
      await pressButton(app, app.t('ai.send'));
      await app.page.getByRole('button', { name: app.t('common.actions.cancel') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'trip-no-suggestions',
    options: WITH_TRIP,
    async steps(app) {
      await askForSuggestions(app);
      await queueSuggestions(app, []);
      await pressButton(app, app.t('ai.send'));
      await app.page.getByText(app.t('ai.trip.none')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'trip-all-listed',
    options: WITH_TRIP,
    async steps(app) {
      await askForSuggestions(app);
      const items = await app.evaluate(({ store }) => store.getState().data.trips[0]!.items);
      await queueSuggestions(app, [{ text: items[0]!.text, reason: 'Needed on every trip.' }]);
      await pressButton(app, app.t('ai.send'));
      await app.page.getByText(app.t('ai.trip.allListed')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'trip-suggestions',
    options: WITH_TRIP,
    async steps(app) {
      await askForSuggestions(app);
      await pressButton(app, app.t('ai.send'));
      await app.page.getByRole('button', { name: app.t('ai.trip.dismiss') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'trip-offline',
    options: WITH_TRIP,
    async steps(app) {
      await app.evaluate(({ services }) => services.connectivity.setOffline(true));
      await askForSuggestions(app);
      await app.page.getByRole('button', { name: app.t('ai.trip.suggest') }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-signed-out', steps: openAiSettings },
  { name: 'settings-signed-in', options: SIGNED_IN, steps: openAiSettings },
  {
    name: 'settings-usage-refused',
    options: SIGNED_IN,
    async steps(app) {
      await app.evaluate(({ store, services, actions }) => {
        actions.updateLocalState(store, { aiUsage: undefined });
        services.api.setFault('premium_required');
      });
      await openAiSettings(app);
    },
  },
  {
    name: 'settings-sign-out',
    options: SIGNED_IN,
    async steps(app) {
      await openAiSettings(app);
      await pressRow(app, app.t('ai.settings.signOut.label'));
    },
  },
  {
    name: 'settings-deletion',
    options: SIGNED_IN,
    async steps(app) {
      await openAiSettings(app);
      await pressRow(app, app.t('ai.settings.deletion.label'));
    },
  },
];
