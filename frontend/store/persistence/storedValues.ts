import type { z } from 'zod';

/** Values to write by key; null removes the key. */
export type StorageEntries = Map<string, string | null>;

export class UnreadableDataError extends Error {
  constructor(key: string, cause?: unknown) {
    super(`The stored value of key "${key}" is missing or invalid`, { cause });
  }
}

export function parseStoredValue<T>(key: string, text: string | null, schema: z.ZodType<T>): T {
  if (text === null) throw new UnreadableDataError(key);
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new UnreadableDataError(key, error);
  }
}
