// jest-expo runs expo-file-system on the in-memory native module that the library ships.
import { File, Paths } from 'expo-file-system';

import { createFakeSnapshotFile } from '../../dev/fakeSnapshotFile';
import { createNativeSnapshotFile } from '../../services/snapshot/nativeSnapshotFile';
import { createBackingStorage } from './support/backingStorage';

/** Makes the `ordinal`-th call of `method` throw, as if the process were killed at that point. */
function interruptFileOperation(method: 'write' | 'moveSync' | 'delete', ordinal: number) {
  const original = File.prototype[method] as (...parameters: unknown[]) => void;
  let callCount = 0;
  jest.spyOn(File.prototype, method).mockImplementation(function (this: File, ...parameters: unknown[]) {
    callCount += 1;
    if (callCount === ordinal) throw new Error(`Interrupted ${method}`);
    original.apply(this, parameters);
  });
}

function createFakeHarness() {
  const backing = createBackingStorage();
  const file = createFakeSnapshotFile({ backing });
  return { file, reopen: () => createFakeSnapshotFile({ backing }), failNextWrite: () => file.failNthWrite(1) };
}

function createNativeHarness() {
  return {
    file: createNativeSnapshotFile(),
    reopen: createNativeSnapshotFile,
    failNextWrite: () => interruptFileOperation('write', 1),
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('SnapshotFile contract: %s', (_name, createHarness) => {
  it('is absent at first', async () => {
    const { file } = createHarness();
    expect(file.exists()).toBe(false);
    await expect(file.read()).rejects.toThrow();
  });

  it('reads the last content after a restart', async () => {
    const { file, reopen } = createHarness();
    await file.write('first');
    await file.write('deuxième 💊');
    expect(reopen().exists()).toBe(true);
    expect(await reopen().read()).toBe('deuxième 💊');
  });

  it('keeps the previous content after a failed write', async () => {
    const { file, failNextWrite } = createHarness();
    await file.write('first');
    failNextWrite();
    await expect(file.write('second')).rejects.toThrow();
    expect(await file.read()).toBe('first');
  });

  it('stays absent after a failed first write', async () => {
    const { file, failNextWrite } = createHarness();
    failNextWrite();
    await expect(file.write('first')).rejects.toThrow();
    expect(file.exists()).toBe(false);
  });

  it('removes the file, also twice', async () => {
    const { file } = createHarness();
    await file.write('first');
    file.remove();
    file.remove();
    expect(file.exists()).toBe(false);
  });
});

describe.each([
  ['moveSync', 1, 'first'],
  ['moveSync', 2, 'first'],
  ['delete', 1, 'second'],
] as const)('native SnapshotFile interrupted at %s call %i', (method, ordinal, expectedText) => {
  const file = createNativeSnapshotFile();

  beforeEach(async () => {
    await file.write('first');
    interruptFileOperation(method, ordinal);
    await expect(file.write('second')).rejects.toThrow('Interrupted');
  });

  it('reads complete content', async () => {
    expect(await file.read()).toBe(expectedText);
  });

  it('accepts the next write', async () => {
    await file.write('third');
    expect(await file.read()).toBe('third');
  });

  it('leaves no copy after a removal', () => {
    file.remove();
    expect(Paths.document.list()).toEqual([]);
  });
});
