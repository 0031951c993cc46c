import { z } from 'zod';

import { MAX_CHECKLIST_ITEM_COUNT, MAX_CHECKLIST_TEXT_LENGTH } from '../../constants/limits';
import { createTextSchema, hasUniqueIds, idSchema } from './fields';

export const checklistItemSchema = z.strictObject({
  id: idSchema,
  text: createTextSchema(MAX_CHECKLIST_TEXT_LENGTH),
  done: z.boolean(),
  fromAi: z.boolean().optional(),
  /** The reminder of a procedure's step. */
  reminderId: idSchema.optional(),
});

/** Items are stored inside their parent, in display order. */
export const checklistSchema = z
  .array(checklistItemSchema)
  .max(MAX_CHECKLIST_ITEM_COUNT)
  .refine(hasUniqueIds, 'duplicateId');

export type ChecklistItem = z.infer<typeof checklistItemSchema>;
