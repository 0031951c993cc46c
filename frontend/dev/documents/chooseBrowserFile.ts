import { getDocumentAsync } from 'expo-document-picker';

import type { FileChooser } from './fakeDocuments';
import { createFakePhoto, type FakeFile } from './fakeFiles';
import { SAMPLE_DOCUMENTS } from './sampleDocuments';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
}

/** Shows a dialog with one button for each sample, named like "invoice (en)". */
function chooseSamplePhoto(): Promise<FakeFile | null> {
  return new Promise((resolve) => {
    const dialog = createElement('dialog', 'border: 0; border-radius: 12px; padding: 20px; font: 15px system-ui');
    const createButton = (label: string, file: FakeFile | null): HTMLButtonElement => {
      const button = createElement('button', 'min-height: 44px; padding: 0 12px; font: inherit', label);
      button.addEventListener('click', () => {
        resolve(file);
        dialog.close();
      });
      return button;
    };
    const sampleButtons = Object.entries(SAMPLE_DOCUMENTS).flatMap(([language, samples]) =>
      Object.entries(samples).map(([kind, text]) => createButton(`${kind} (${language})`, createFakePhoto(text))),
    );

    dialog.ariaLabel = 'Sample documents';
    dialog.append(
      createElement('p', 'margin: 0', 'Choose a sample in place of a photo.'),
      createElement('div', 'display: grid; grid-template-columns: 1fr 1fr; gap: 8px; margin: 16px 0', ...sampleButtons),
      createButton('Cancel', null),
    );
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(null);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
}

/** The browser has no OCR, so an image or a scanned page gives no text. */
async function chooseRealFile(): Promise<FakeFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
    async extractText(options) {
      if (file.type.startsWith('image/')) return { status: 'extracted', text: '' };
      const { extractPdfText } = await import('../../services/documents/pdf/extractPdfText');
      const bytes = new Uint8Array(await file.arrayBuffer());
      return extractPdfText(bytes, { ...options, recognizePageImage: async () => '' });
    },
  };
}

/** Offers the samples for the camera and the photo library, and reads real PDFs with the phone's pdf.js code. */
export const chooseBrowserFile: FileChooser = (source) => (source === 'file' ? chooseRealFile() : chooseSamplePhoto());
