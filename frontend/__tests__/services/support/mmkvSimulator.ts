// The JSI functions of react-native-mmkv-storage 12, as in its rnmmkv-adapter.cpp and MMKVStorage.mm.

const instances = new Map<string, Map<string, string | boolean>>();
const faults = { isOpen: true, isDiskFull: false };

/** Every function returns undefined for an instance that is not open. */
function withInstance<Result>(id: string, run: (values: Map<string, string | boolean>) => Result) {
  if (!faults.isOpen) return undefined;
  const values = instances.get(id) ?? new Map();
  instances.set(id, values);
  return run(values);
}

/** The bindings discard MMKV's own result and return true. */
function applyWrite(id: string, change: (values: Map<string, string | boolean>) => unknown) {
  return withInstance(id, (values) => {
    if (!faults.isDiskFull) change(values);
    return true;
  });
}

const setValue = (key: string, value: string | boolean, id: string) =>
  applyWrite(id, (values) => values.set(key, value));

Object.assign(globalThis, {
  setupMMKVInstance: () => true,
  setStringMMKV: setValue,
  setBoolMMKV: setValue,
  removeValueMMKV: (key: string, id: string) => applyWrite(id, (values) => values.delete(key)),
  getStringMMKV: (key: string, id: string) => withInstance(id, (values) => values.get(key) ?? null),
  containsKeyMMKV: (key: string, id: string) => withInstance(id, (values) => values.has(key)),
  getAllKeysMMKV: (id: string) => withInstance(id, (values) => [...values.keys()]),
});

export const mmkvSimulator = {
  faults,
  reset() {
    instances.clear();
    Object.assign(faults, { isOpen: true, isDiskFull: false });
  },
};
