import { z } from 'zod';

import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import { createTextSchema, idSchema } from './fields';

/** Each name stands for a light and a dark variant. */
export const CATEGORY_COLORS = ['teal', 'amber', 'indigo', 'purple', 'rust', 'magenta', 'green', 'slate'] as const;

export const categorySchema = z.strictObject({
  id: idSchema,
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH),
  color: z.enum(CATEGORY_COLORS),
  icon: createTextSchema(64),
});

export type Category = z.infer<typeof categorySchema>;
export type CategoryColor = Category['color'];
