import type { Backup } from './backupFormat';

/** The flag decides which screen follows a restore, so the restoring screen sets it instead of the file. */
export function setOnboardingCompleted(backup: Backup, hasCompletedOnboarding: boolean): Backup {
  return { ...backup, data: { ...backup.data, settings: { ...backup.data.settings, hasCompletedOnboarding } } };
}
