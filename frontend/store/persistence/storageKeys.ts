// A generation is one complete set of the user's records. Restore writes a new one and switches the manifest to it.

export const MANIFEST_KEY = 'manifest';
export const JOURNAL_KEY = 'journal';
export const LOCAL_STATE_KEY = 'local';

export function getValueKey(generation: string, name: string): string {
  return `${generation}/${name}`;
}

export function getReminderIdsKey(generation: string): string {
  return `${generation}/reminderIds`;
}

export function getReminderKey(generation: string, reminderId: string): string {
  return `${generation}/reminder/${reminderId}`;
}

export function getPartitionKey(generation: string, date: string): string {
  return `${generation}/history/${date}`;
}

export function getHistoryIndexKey(generation: string, reminderId: string): string {
  return `${generation}/historyIndex/${reminderId}`;
}

/** Returns null for a key outside every generation. */
export function getKeyGeneration(key: string): string | null {
  return key.includes('/') ? key.slice(0, key.indexOf('/')) : null;
}
