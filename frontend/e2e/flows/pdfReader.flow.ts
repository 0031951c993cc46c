import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { buildSync } from 'esbuild';
import type { Page } from 'playwright-core';

import { createPdf } from '../documents/createPdf';
import type { PdfReading } from '../documents/pdfReaderPage';
import { getEnvironment } from '../support/environment';

const BILL_LINES = ["Facture d'électricité du 2 mars 2027", 'Total à payer : 84,60 EUR'];
const BILL_TEXT = BILL_LINES.join('\n');
const BILL_PAGE = { lines: BILL_LINES };
const RENDERED_SCAN = '1696x2400 black white';

let page: Page;
const requestedUrls: string[] = [];

before(async () => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../documents/pdfReaderPage.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    logLevel: 'error',
  });
  page = await (await getEnvironment()).browser.newPage();
  page.on('request', (request) => requestedUrls.push(request.url()));
  // Like the phones' web views: WebKit cannot iterate over a stream, and a hidden view gets no animation frames.
  await page.evaluate('delete ReadableStream.prototype[Symbol.asyncIterator]; requestAnimationFrame = () => 0; 0');
  await page.addScriptTag({ content: outputFiles[0]?.text });
});

after(() => page.close());

const readPdf = (pdf: Buffer): Promise<PdfReading> =>
  page.evaluate((pdfBase64) => window.readPdf(pdfBase64), pdf.toString('base64'));

async function assertText(pdf: Buffer, text: string): Promise<void> {
  assert.deepEqual((await readPdf(pdf)).result, { status: 'extracted', text });
}

async function assertFailure(pdf: Buffer, reason: string): Promise<void> {
  assert.deepEqual(await readPdf(pdf), { result: { status: 'failed', reason }, progress: [] });
}

test('reads text with its accents and line breaks', () => assertText(createPdf([BILL_PAGE]), BILL_TEXT));

test('renders only the scanned pages for OCR', () =>
  assertText(createPdf([BILL_PAGE, { isScanned: true }]), `${BILL_TEXT}\n\n${RENDERED_SCAN}`));

test('renders a scanned page whose only text is a watermark', () =>
  assertText(createPdf([{ isScanned: true, lines: ['Scanned with PocketScan'] }]), RENDERED_SCAN));

test('reports progress for each of 30 pages', async () => {
  const { progress } = await readPdf(createPdf(Array(30).fill(BILL_PAGE)));
  assert.deepEqual(
    progress,
    Array.from({ length: 30 }, (_, pageIndex) => ({ pageNumber: pageIndex + 1, pageCount: 30 })),
  );
});

test('refuses 31 pages before reading one', () => assertFailure(createPdf(Array(31).fill(BILL_PAGE)), 'tooManyPages'));

test('reports a password', () =>
  assertFailure(createPdf([BILL_PAGE], { isPasswordProtected: true }), 'passwordProtected'));

test('reports a truncated file as corrupt', () => assertFailure(createPdf([BILL_PAGE]).subarray(0, 120), 'corrupt'));

test('reports a file of another type as corrupt', () => assertFailure(Buffer.from('<html>Sign in</html>'), 'corrupt'));

test('reports an empty file as corrupt', () => assertFailure(Buffer.alloc(0), 'corrupt'));

test('makes no network request', async () => {
  await readPdf(createPdf([BILL_PAGE, { isScanned: true, lines: ['Page 2'] }]));
  assert.deepEqual(
    requestedUrls.filter((url) => !url.startsWith('data:')),
    [],
  );
});
