import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { checklistSchema } from './checklist';
import { createTextSchema, dateSchema, idSchema } from './fields';

export const shoppingListSchema = z.strictObject({
  id: idSchema,
  name: createTextSchema(MAX_TITLE_LENGTH),
  items: checklistSchema,
});

export const tripSchema = z
  .strictObject({
    id: idSchema,
    destination: createTextSchema(MAX_TITLE_LENGTH),
    startDate: dateSchema,
    endDate: dateSchema,
    items: checklistSchema,
  })
  .refine((trip) => trip.endDate >= trip.startDate, { path: ['endDate'], error: 'endBeforeStart' });

/** `items` are the procedure's steps. */
export const procedureSchema = z.strictObject({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  items: checklistSchema,
});

export type ShoppingList = z.infer<typeof shoppingListSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type Procedure = z.infer<typeof procedureSchema>;
