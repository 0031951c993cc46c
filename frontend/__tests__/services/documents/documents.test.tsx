import {
  clearCache,
  countCachedFiles,
  imagePickerModule,
  PICKER_MOCKS,
  queueNativeFile,
  recognizeMock,
  UNDECODABLE_IMAGE,
} from './documentSimulator';

import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createFakeDocuments } from '../../../dev/documents/fakeDocuments';
import { createFailingPdf, createFakePdf, createFakePhoto, createStalledPdf } from '../../../dev/documents/fakeFiles';
import { SAMPLE_DOCUMENTS } from '../../../dev/documents/sampleDocuments';
import { MAX_DOCUMENT_BYTES } from '../../../domain/documents/documentLimits';
import { createNativeDocumentPicker } from '../../../services/documents/createNativeDocumentPicker';
import { createNativeTextExtractor } from '../../../services/documents/createNativeTextExtractor';
import type { DocumentSource } from '../../../services/documents/DocumentPicker';
import { PAGE_TIMEOUT_MS } from '../../../services/documents/pdf/createPdfHost';
import { readPickedDocument, type DocumentOutcome } from '../../../services/documents/readPickedDocument';
import { PLACEHOLDERS } from '../../domain/documents/documentCases';
import { MockPdfReader, type SimulatedPdf } from './MockPdfReader';

jest.mock('../../../services/documents/pdf/PdfReader', () => jest.requireActual('./MockPdfReader').MockPdfReader);

const BILL = 'Electricity bill. Total to pay: 84.60 by 30 March 2027.';
const STALLED_PDF = { pages: [BILL, BILL], stalls: true };

type Source = DocumentSource | 'pending';
type Metadata = { name?: string; mimeType?: string; sizeBytes?: number };

function createFakeHarness() {
  const fake = createFakeDocuments();
  return {
    ...fake,
    denyCamera: () => fake.setCameraPermission(false),
    queuePhoto: (source: Source, text: string) =>
      (source === 'pending' ? fake.setPendingFile : fake.queueFile)(createFakePhoto(text)),
    queuePdf(pdf: SimulatedPdf, metadata: Metadata = {}) {
      if ('failure' in pdf) fake.queueFile(createFailingPdf(pdf.failure));
      else
        fake.queueFile({
          ...(pdf.stalls ? createStalledPdf(pdf.pages.length) : createFakePdf(pdf.pages)),
          ...metadata,
        });
    },
  };
}

function createNativeHarness() {
  return {
    documentPicker: createNativeDocumentPicker(),
    textExtractor: createNativeTextExtractor(),
    countTemporaryFiles: () => countCachedFiles(),
    denyCamera: () => imagePickerModule.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }),
    queuePhoto: (source: Source, content: string) =>
      queueNativeFile(source, { name: 'photo.jpg', mimeType: 'image/jpeg', content }),
    queuePdf: (pdf: SimulatedPdf, metadata: Metadata = {}) =>
      queueNativeFile('file', {
        name: 'a.pdf',
        mimeType: 'application/pdf',
        content: JSON.stringify(pdf),
        ...metadata,
      }),
  };
}

type Harness = ReturnType<typeof createFakeHarness | typeof createNativeHarness>;

/** Picks from `source` and starts reading, with the extractor's host mounted. */
async function startReading({ documentPicker, textExtractor }: Harness, source: Source) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  let outcome: DocumentOutcome | undefined;
  render(<textExtractor.Host />);
  const pickResult = await (source === 'pending'
    ? documentPicker.recoverPendingDocument()
    : documentPicker.pickDocument(source));
  await act(async () => {
    const options = { signal: controller.signal, onProgress, placeholders: PLACEHOLDERS };
    void readPickedDocument(pickResult, textExtractor, options).then((result) => (outcome = result));
  });
  async function waitForOutcome() {
    await waitFor(() => expect(outcome).toBeDefined());
    return outcome;
  }
  return { onProgress, waitForOutcome, abort: () => act(async () => controller.abort()) };
}

const readDocument = async (harness: Harness, source: Source) => (await startReading(harness, source)).waitForOutcome();

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  clearCache();
});

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('documents contract: %s', (_name, createHarness) => {
  let harness: Harness;

  beforeEach(() => {
    harness = createHarness();
  });

  describe.each(['camera', 'photo', 'file', 'pending'] as const)('from %s', (source) => {
    it('reads a photo and deletes its copy', async () => {
      harness.queuePhoto(source, BILL);
      expect(await readDocument(harness, source)).toMatchObject({ status: 'ready', preview: { text: BILL } });
      expect(harness.countTemporaryFiles()).toBe(0);
    });

    it('is cancelled when nothing is picked', async () => {
      expect(await readDocument(harness, source)).toEqual({ status: 'cancelled' });
    });
  });

  it('reports a refused camera permission', async () => {
    harness.denyCamera();
    expect(await readDocument(harness, 'camera')).toEqual({ status: 'failed', reason: 'cameraDenied' });
  });

  it('blocks a prescription and deletes its copy', async () => {
    harness.queuePhoto('camera', SAMPLE_DOCUMENTS.fr.prescription);
    expect(await readDocument(harness, 'camera')).toEqual({ status: 'blocked', reason: 'medical' });
    expect(harness.countTemporaryFiles()).toBe(0);
  });

  it('joins the pages of a PDF and leaves no file', async () => {
    harness.queuePdf({ pages: [BILL, 'Thank you'] });
    expect(await readDocument(harness, 'file')).toMatchObject({ preview: { text: `${BILL}\n\nThank you` } });
    expect(harness.countTemporaryFiles()).toBe(0);
  });

  it('reports progress for each page', async () => {
    harness.queuePdf({ pages: [BILL, BILL] });
    const { onProgress, waitForOutcome } = await startReading(harness, 'file');
    await waitForOutcome();
    expect(onProgress.mock.calls).toEqual([[{ pageNumber: 1, pageCount: 2 }], [{ pageNumber: 2, pageCount: 2 }]]);
  });

  it('recognises a PDF by its extension when the type is generic', async () => {
    harness.queuePdf({ pages: [BILL] }, { name: 'BILL.PDF', mimeType: 'application/octet-stream' });
    expect(await readDocument(harness, 'file')).toMatchObject({ status: 'ready' });
  });

  it.each<[string, SimulatedPdf, Metadata]>([
    ['unsupportedType', { pages: [BILL] }, { name: 'bill.docx', mimeType: 'application/msword' }],
    ['tooLarge', { pages: [BILL] }, { sizeBytes: MAX_DOCUMENT_BYTES + 1 }],
    ['tooManyPages', { pages: Array(31).fill(BILL) }, {}],
    ['corrupt', { failure: 'corrupt' }, {}],
    ['passwordProtected', { failure: 'passwordProtected' }, {}],
  ])('reports %s and deletes the copy', async (reason, pdf, metadata) => {
    harness.queuePdf(pdf, metadata);
    expect(await readDocument(harness, 'file')).toEqual({ status: 'failed', reason });
    expect(harness.countTemporaryFiles()).toBe(0);
  });

  it('accepts a file of exactly the size limit', async () => {
    harness.queuePdf({ pages: [BILL] }, { sizeBytes: MAX_DOCUMENT_BYTES });
    expect((await harness.documentPicker.pickDocument('file')).status).toBe('picked');
  });

  it('cancels in the middle of a page and deletes the copy', async () => {
    harness.queuePdf(STALLED_PDF);
    const { abort, waitForOutcome } = await startReading(harness, 'file');
    await abort();
    expect(await waitForOutcome()).toEqual({ status: 'cancelled' });
    expect(harness.countTemporaryFiles()).toBe(0);
  });
});

describe('native documents', () => {
  const EXTRACTION_FAILED = { status: 'failed', reason: 'extractionFailed' };

  async function startStalledPdf() {
    const harness = createNativeHarness();
    harness.queuePdf(STALLED_PDF);
    return startReading(harness, 'file');
  }

  it('reports a picker that rejects', async () => {
    PICKER_MOCKS.camera.mockRejectedValueOnce(new Error('No camera'));
    expect(await readDocument(createNativeHarness(), 'camera')).toEqual({ status: 'failed', reason: 'pickerFailed' });
  });

  it('reports a pending result that is an error', async () => {
    PICKER_MOCKS.pending.mockResolvedValueOnce({ code: 'ERR_CAMERA', message: 'Capture failed' });
    expect(await readDocument(createNativeHarness(), 'pending')).toEqual({ status: 'failed', reason: 'pickerFailed' });
  });

  it('keeps an undecodable image away from ML Kit', async () => {
    const harness = createNativeHarness();
    harness.queuePhoto('file', UNDECODABLE_IMAGE);
    expect(await readDocument(harness, 'file')).toEqual({ status: 'failed', reason: 'corrupt' });
    expect(recognizeMock).not.toHaveBeenCalled();
  });

  it('deletes a rendered page when OCR rejects', async () => {
    const harness = createNativeHarness();
    harness.queuePdf({ pages: [BILL] });
    recognizeMock.mockRejectedValueOnce(new Error('Text recognition failed'));
    expect(await readDocument(harness, 'file')).toEqual(EXTRACTION_FAILED);
    expect(countCachedFiles()).toBe(0);
  });

  it('mounts the web view only while a PDF is read', async () => {
    const { abort } = await startStalledPdf();
    expect(screen.UNSAFE_queryByType(MockPdfReader)).not.toBeNull();
    await abort();
    expect(screen.toJSON()).toBeNull();
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'fails on the web view event %s',
    async (eventName) => {
      const { waitForOutcome } = await startStalledPdf();
      await act(async () => screen.UNSAFE_getByType(MockPdfReader).props.dom[eventName]());
      expect(await waitForOutcome()).toEqual(EXTRACTION_FAILED);
    },
  );

  it('fails when a page exceeds the timeout', async () => {
    jest.useFakeTimers();
    const { waitForOutcome } = await startStalledPdf();
    await act(() => jest.advanceTimersByTimeAsync(PAGE_TIMEOUT_MS));
    expect(await waitForOutcome()).toEqual(EXTRACTION_FAILED);
  });
});

describe.each(Object.entries(SAMPLE_DOCUMENTS))('sample documents: %s', (_language, samples) => {
  it.each([
    ['invoice', { status: 'ready' }],
    ['renewal', { status: 'ready', preview: { maskedCount: 2 } }],
    ['prescription', { status: 'blocked', reason: 'medical' }],
    ['unreadable', { status: 'blocked', reason: 'unreadable' }],
  ] as const)('gives the expected outcome for %s', async (kind, expected) => {
    const harness = createFakeHarness();
    harness.queuePhoto('camera', samples[kind]);
    expect(await readDocument(harness, 'camera')).toMatchObject(expected);
  });
});
