import { mmkvSimulator } from './support/mmkvSimulator';

import { createFakeStorage } from '../../dev/fakeStorage';
import { createMmkvStorage } from '../../services/storage/mmkvStorage';
import { createBackingStorage } from './support/backingStorage';

function createFakeHarness() {
  const backing = createBackingStorage();
  const storage = createFakeStorage({ backing });
  return {
    storage,
    reopen: () => createFakeStorage({ backing }),
    failReads: () => storage.setReadsFail(true),
    failWrites: () => storage.setWritesFail(true),
  };
}

function createNativeHarness() {
  mmkvSimulator.reset();
  return {
    storage: createMmkvStorage(),
    reopen: createMmkvStorage,
    failReads: () => void (mmkvSimulator.faults.isOpen = false),
    failWrites: () => void (mmkvSimulator.faults.isDiskFull = true),
  };
}

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('KeyValueStorage contract: %s', (_name, createHarness) => {
  it('returns null for an absent key', () => {
    expect(createHarness().storage.getItem('absent')).toBeNull();
  });

  it.each(['{"title":"Médicament 💊"}', ''])('replaces a value with %j', (value) => {
    const { storage } = createHarness();
    storage.setItem('key', 'first');
    storage.setItem('key', value);
    expect(storage.getItem('key')).toBe(value);
  });

  it('keeps values across a restart', () => {
    const { storage, reopen } = createHarness();
    storage.setItem('key', 'value');
    expect(reopen().getItem('key')).toBe('value');
  });

  it('removes a key, also twice', () => {
    const { storage } = createHarness();
    storage.setItem('key', 'value');
    storage.removeItem('key');
    storage.removeItem('key');
    expect(storage.getItem('key')).toBeNull();
  });

  it('lists only the keys that the app stored', async () => {
    const { storage } = createHarness();
    storage.setItem('first', '1');
    storage.setItem('second', '2');
    expect((await storage.listKeys()).sort()).toEqual(['first', 'second']);
  });

  it('throws instead of reporting an unreadable store as empty', async () => {
    const { storage, failReads } = createHarness();
    storage.setItem('key', 'value');
    failReads();
    expect(() => storage.getItem('key')).toThrow();
    await expect(storage.listKeys()).rejects.toThrow();
  });

  it('throws for a failed write and keeps the previous value', () => {
    const { storage, failWrites } = createHarness();
    storage.setItem('key', 'first');
    failWrites();
    expect(() => storage.setItem('key', 'second')).toThrow();
    expect(storage.getItem('key')).toBe('first');
  });

  it('throws for a failed removal', () => {
    const { storage, failWrites } = createHarness();
    storage.setItem('key', 'value');
    failWrites();
    expect(() => storage.removeItem('key')).toThrow();
  });
});

describe('fakeStorage', () => {
  function attemptThreeWrites(storage: ReturnType<typeof createFakeStorage>) {
    return Promise.allSettled(['a', 'b', 'c'].map(async (key) => storage.setItem(key, key)));
  }

  it('fails only the Nth write', async () => {
    const storage = createFakeStorage();
    storage.failNthWrite(2);
    await attemptThreeWrites(storage);
    expect(storage.getEntries()).toEqual({ a: 'a', c: 'c' });
  });

  it('fails every write from the Nth', async () => {
    const storage = createFakeStorage();
    storage.failFromNthWrite(2);
    await attemptThreeWrites(storage);
    expect(storage.getEntries()).toEqual({ a: 'a' });
  });

  it('corrupts one value', () => {
    const storage = createFakeStorage({ entries: { a: '[1,2]', b: '[3]' } });
    storage.corrupt('a');
    expect(storage.getEntries()).toEqual({ a: '[1', b: '[3]' });
  });
});
