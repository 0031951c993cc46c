import { z } from 'zod';

import { MAX_CHECKLIST_TEXT_LENGTH } from '../../constants/limits';
import { createTextSchema, currencySchema, timeSchema } from '../records/fields';
import { RECURRENCES } from '../records/schedule';

export const PROPOSAL_TYPES = ['standard', 'renewal', 'purchase'] as const;

/** A field is null when the document does not state it. */
export const documentProposalSchema = z.object({
  title: z.string().nullable(),
  type: z.enum(PROPOSAL_TYPES).nullable(),
  /** The due date; the renewal date of a `renewal`; the last day of the warranty of a `purchase`. */
  date: z.iso.date().nullable(),
  dateSourceLine: z.string().nullable(),
  time: timeSchema.nullable(),
  recurrence: z.enum(RECURRENCES).nullable(),
  /** A decimal in major units, such as `84.20`. */
  amount: z
    .string()
    .regex(/^\d{1,12}(\.\d{1,3})?$/)
    .nullable(),
  currency: currencySchema.nullable(),
  amountSourceLine: z.string().nullable(),
  notes: z.string().nullable(),
});

export const tripSuggestionSchema = z.object({ text: createTextSchema(MAX_CHECKLIST_TEXT_LENGTH), reason: z.string() });

export type DocumentProposal = z.infer<typeof documentProposalSchema>;
export type TripSuggestion = z.infer<typeof tripSuggestionSchema>;
