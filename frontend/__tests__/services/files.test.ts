import { documentPickerModule, queuePickedDocument, sharingModule } from './support/fileSimulator';

import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import { createFakeFiles } from '../../dev/fakeFiles';
import { createNativeFiles } from '../../services/files/nativeFiles';

const BACKUP = { name: 'aviso backup.json', mimeType: 'application/json', text: '{"title":"Impôts"}' };
const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

function createFakeHarness() {
  const files = createFakeFiles();
  return {
    files,
    queuePick: files.queuePick,
    getSharedFiles: () => files.getState().sharedFiles,
    getSharedTexts: () => files.getState().sharedTexts,
  };
}

function createNativeHarness() {
  return {
    files: createNativeFiles(),
    queuePick: queuePickedDocument,
    getSharedFiles: () =>
      sharingModule.shareAsync.mock.calls.map(([uri, { mimeType }]) => {
        const file = new File(uri);
        return { name: file.name, mimeType, text: file.textSync() };
      }),
    getSharedTexts: () => shareSpy.mock.calls.map(([{ message }]) => message),
  };
}

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('Files contract: %s', (_name, createHarness) => {
  async function pickBackup() {
    const { files, queuePick } = createHarness();
    queuePick(BACKUP);
    return { files, picked: (await files.pickFile())! };
  }

  it('resolves to null when the picker is cancelled', async () => {
    expect(await createHarness().files.pickFile()).toBeNull();
  });

  it('returns the original name, the size in bytes and the text', async () => {
    const { picked } = await pickBackup();
    expect(picked).toMatchObject({ name: BACKUP.name, sizeBytes: 19 });
    expect(await picked.readText()).toBe(BACKUP.text);
  });

  it('deletes the copy on dispose, also twice', async () => {
    const { picked } = await pickBackup();
    picked.dispose();
    picked.dispose();
    await expect(picked.readText()).rejects.toThrow();
  });

  it('clears a copy that was not disposed of', async () => {
    const { files, picked } = await pickBackup();
    files.clearTemporaryFiles();
    await expect(picked.readText()).rejects.toThrow();
  });

  it('clears a copy only once it has the minimum age', async () => {
    // The in-memory file system dates its files from the epoch, in steps of 1 ms.
    jest.useFakeTimers({ now: 0 });
    const { files, picked } = await pickBackup();
    jest.setSystemTime(50_000);
    files.clearTemporaryFiles(60_000);
    expect(await picked.readText()).toBe(BACKUP.text);
    jest.setSystemTime(70_000);
    files.clearTemporaryFiles(60_000);
    await expect(picked.readText()).rejects.toThrow();
  });

  it('shares a file with its name and type', async () => {
    const { files, getSharedFiles } = createHarness();
    await files.shareFile(BACKUP);
    expect(getSharedFiles()).toEqual([BACKUP]);
  });

  it('shares new content under a name that was used before', async () => {
    const { files, getSharedFiles } = createHarness();
    await files.shareFile(BACKUP);
    await files.shareFile({ ...BACKUP, text: '{}' });
    expect(getSharedFiles()[1]?.text).toBe('{}');
  });

  it('shares text', async () => {
    const { files, getSharedTexts } = createHarness();
    await files.shareText('Milk\nBread');
    expect(getSharedTexts()).toEqual(['Milk\nBread']);
  });
});

describe('native Files', () => {
  it('accepts any file type', async () => {
    await createNativeFiles().pickFile();
    expect(documentPickerModule.getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: ['*/*'] }));
  });

  it('clears shared files and photos, and nothing else in the cache', async () => {
    const files = createNativeFiles();
    await files.shareFile(BACKUP);
    new File(Paths.cache, 'ImagePicker', 'photo.jpg').create({ intermediates: true });
    new File(Paths.cache, 'font.ttf').create();
    files.clearTemporaryFiles();
    const remainingFiles = Paths.cache.list().flatMap((entry) => (entry instanceof File ? entry : entry.list()));
    expect(remainingFiles.map(({ name }) => name)).toEqual(['font.ttf']);
  });
});
