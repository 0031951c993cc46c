// Runs in the browser: mounts the PDF reader with the actions that the phone would give it.
import { createRoot } from 'react-dom/client';

import PdfReader from '../../services/documents/pdf/PdfReader';
import type { ExtractionProgress, ExtractionResult } from '../../services/documents/TextExtractor';

export interface PdfReading {
  result: ExtractionResult;
  progress: ExtractionProgress[];
}

/** Stands in for OCR: describes the rendered page, which shows that it was drawn. */
async function describePageImage(jpegBase64: string): Promise<string> {
  const image = new Image();
  image.src = `data:image/jpeg;base64,${jpegBase64}`;
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  const getShade = (xRatio: number) =>
    context.getImageData(image.width * xRatio, image.height / 2, 1, 1).data[0]! < 128 ? 'black' : 'white';
  return `${image.width}x${image.height} ${getShade(0.25)} ${getShade(0.75)}`;
}

function readPdf(pdfBase64: string): Promise<PdfReading> {
  const progress: ExtractionProgress[] = [];
  return new Promise((resolve) =>
    createRoot(document.createElement('div')).render(
      <PdfReader
        loadPdfBase64={async () => pdfBase64}
        recognizePageImage={describePageImage}
        onProgress={async (pageProgress) => void progress.push(pageProgress)}
        onFinish={async (result) => resolve({ result, progress })}
      />,
    ),
  );
}

declare global {
  interface Window {
    readPdf: typeof readPdf;
  }
}

window.readPdf = readPdf;
