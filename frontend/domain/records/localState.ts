import { z } from 'zod';

import { dateSchema, instantSchema } from './fields';

/** Caches and bookkeeping of this phone. A backup never holds them, and a restore leaves them unchanged. */
export const localStateSchema = z.strictObject({
  entitlement: z
    .strictObject({ premium: z.boolean(), expiresAt: instantSchema.optional(), checkedAt: instantSchema })
    .optional(),
  aiUsage: z
    .strictObject({ periodStart: dateSchema, used: z.int(), limit: z.int(), resetAt: instantSchema })
    .optional(),
  /** The address of the signed-in account. */
  accountEmail: z.string().optional(),
  /** The most recent notification actions, for deduplication. */
  handledActionKeys: z.array(z.string()).optional(),
  lastExportAt: instantSchema.optional(),
  exportSuggestionDismissedAt: instantSchema.optional(),
  lastSnapshotAt: instantSchema.optional(),
});

export type LocalState = z.infer<typeof localStateSchema>;
