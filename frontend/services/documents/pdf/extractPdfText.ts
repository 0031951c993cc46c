import { getDocument, VerbosityLevel, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the parser on this thread. Otherwise pdf.js would load its worker from a URL, which Metro does not emit.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { MAX_DOCUMENT_PAGES } from '../../../domain/documents/documentLimits';
import { isLegibleText } from '../../../domain/documents/textQuality';
import { foldText } from '../../../domain/text/foldText';
import type { ExtractionOptions, ExtractionResult } from '../TextExtractor';

interface PdfExtractionOptions extends ExtractionOptions {
  recognizePageImage(jpegBase64: string): Promise<string>;
}

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** About 200 dpi on A4, which gives 10-point text the 16 pixels a character that ML Kit asks for. */
const RENDERED_LONG_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.9;

/** `getTextContent` iterates over this stream with `for await`, which the iOS web view does not support. */
async function readEmbeddedText(page: PDFPageProxy): Promise<string> {
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
    }
  }
  return text;
}

async function renderPageToJpegBase64(page: PDFPageProxy): Promise<string> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: RENDERED_LONG_SIDE_PIXELS / Math.max(width, height) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(viewport.width);
  canvas.height = Math.ceil(viewport.height);
  // The print intent does not wait for animation frames, which a hidden web view may never get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  // WebKit limits the total memory of canvases, and frees it late.
  canvas.width = 0;
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** A scanned page has no text, or only a scanner's watermark; a page with a broken font encoding has illegible text. */
async function readPageText(page: PDFPageProxy, options: PdfExtractionOptions): Promise<string> {
  const embeddedText = await readEmbeddedText(page);
  if (isLegibleText(foldText(embeddedText))) return embeddedText;
  const recognizedText = await options.recognizePageImage(await renderPageToJpegBase64(page));
  return recognizedText || embeddedText;
}

async function readPages(pdf: PDFDocumentProxy, options: PdfExtractionOptions): Promise<ExtractionResult> {
  const pageCount = pdf.numPages;
  if (pageCount > MAX_DOCUMENT_PAGES) return { status: 'failed', reason: 'tooManyPages' };

  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    if (options.signal.aborted) return { status: 'cancelled' };
    options.onProgress({ pageNumber, pageCount });
    const page = await pdf.getPage(pageNumber);
    pageTexts.push(await readPageText(page, options));
    page.cleanup();
  }
  return { status: 'extracted', text: pageTexts.join('\n\n') };
}

/** Reads a PDF from its bytes or binary string. Needs a DOM. Rejects when `recognizePageImage` does. */
export async function extractPdfText(
  data: Uint8Array | string,
  options: PdfExtractionOptions,
): Promise<ExtractionResult> {
  if (data.length === 0) return { status: 'failed', reason: 'corrupt' };
  // No font, CMap or WebAssembly URL is given, so pdf.js fetches nothing. JPEG 2000 images, which have no built-in
  // decoder, render blank.
  const loadingTask = getDocument({
    data,
    useWasm: false,
    useWorkerFetch: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await readPages(await loadingTask.promise, options);
  } catch (error) {
    const errorName = error instanceof Error ? error.name : '';
    if (errorName === 'PasswordException') return { status: 'failed', reason: 'passwordProtected' };
    // pdf.js reports a damaged page tree or content stream as an unknown error.
    if (errorName === 'InvalidPDFException' || errorName === 'UnknownErrorException') {
      return { status: 'failed', reason: 'corrupt' };
    }
    throw error;
  } finally {
    await loadingTask.destroy();
  }
}
