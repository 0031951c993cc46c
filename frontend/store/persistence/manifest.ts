import { z } from 'zod';

import { instantSchema } from '../../domain/records/fields';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { MANIFEST_KEY } from './storageKeys';
import { parseStoredValue } from './storedValues';

export const STORE_VERSION = 1;

const manifestSchema = z.strictObject({
  version: z.literal(STORE_VERSION),
  generation: z.string(),
  /** The generation that the last restore replaced. */
  replaced: z.strictObject({ generation: z.string(), replacedAt: instantSchema }).optional(),
  /** The last restore replaced unreadable data, whose keys are kept until the next one. */
  retainsUnreadableData: z.boolean().optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export class NewerVersionError extends Error {}

/** Returns null when the store has no manifest. Throws when it is unreadable or of a newer version. */
export function readManifest(storage: KeyValueStorage): Manifest | null {
  const text = storage.getItem(MANIFEST_KEY);
  if (text === null) return null;
  const { version } = parseStoredValue(MANIFEST_KEY, text, z.object({ version: z.int() }));
  if (version > STORE_VERSION) throw new NewerVersionError(`Store version ${version} is above ${STORE_VERSION}`);
  return parseStoredValue(MANIFEST_KEY, text, manifestSchema);
}

export function writeManifest(storage: KeyValueStorage, fields: Omit<Manifest, 'version'>): void {
  storage.setItem(MANIFEST_KEY, JSON.stringify({ version: STORE_VERSION, ...fields }));
}
