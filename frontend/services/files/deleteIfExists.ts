import type { Directory, File } from 'expo-file-system';

/** `delete` throws for an absent path. A directory is deleted with its content. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
