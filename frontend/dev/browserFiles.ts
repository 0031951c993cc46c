import type { Files, PickedFile, SharedFile } from '../services/files/Files';

function selectFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await selectFile();
  return file && { name: file.name, sizeBytes: file.size, readText: () => file.text(), dispose: () => undefined };
}

async function downloadFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A file input stands in for the picker and a download for the share sheet. Neither leaves a temporary copy. */
export function createBrowserFiles(): Files {
  return {
    pickFile,
    shareFile: downloadFile,
    shareText: (text) => downloadFile({ name: 'aviso.txt', mimeType: 'text/plain', text }),
    clearTemporaryFiles: () => undefined,
  };
}
