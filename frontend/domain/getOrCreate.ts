/** Returns the value of `key` in `cache`, storing the result of `create` first when it is absent. */
export function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = create();
    cache.set(key, value);
  }
  return value;
}
