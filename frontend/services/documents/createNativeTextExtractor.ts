import TextRecognition from '@react-native-ml-kit/text-recognition';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Image } from 'react-native';

import { deleteIfExists } from '../files/deleteIfExists';
import { createPdfHost } from './pdf/createPdfHost';
import { runExtraction } from './runExtraction';
import type { ExtractionOptions, ExtractionResult, TextExtractor } from './TextExtractor';

async function extractImageText(uri: string, { onProgress }: ExtractionOptions): Promise<ExtractionResult> {
  onProgress({ pageNumber: 1, pageCount: 1 });
  // On iOS the OCR library hands an undecodable image to ML Kit as nil, without a check.
  const isDecodable = await Image.getSize(uri).then(
    () => true,
    () => false,
  );
  if (!isDecodable) return { status: 'failed', reason: 'corrupt' };
  const { text } = await TextRecognition.recognize(uri);
  return { status: 'extracted', text };
}

/** ML Kit reads only files. The page goes beside the picker's copy, where `clearTemporaryFiles` finds it after a crash. */
async function recognizePageImage(pdfFile: File, jpegBase64: string): Promise<string> {
  const file = new File(pdfFile.parentDirectory, `${randomUUID()}.jpg`);
  try {
    file.write(jpegBase64, { encoding: 'base64' });
    const { text } = await TextRecognition.recognize(file.uri);
    return text;
  } finally {
    deleteIfExists(file);
  }
}

export function createNativeTextExtractor(): TextExtractor {
  const { Host, readPdf } = createPdfHost();
  return {
    Host,
    extractText: ({ kind, uri }, options) =>
      runExtraction(options.signal, () =>
        kind === 'image'
          ? extractImageText(uri, options)
          : readPdf({
              ...options,
              loadPdfBase64: () => new File(uri).base64(),
              recognizePageImage: (jpegBase64) => recognizePageImage(new File(uri), jpegBase64),
            }),
      ),
  };
}
