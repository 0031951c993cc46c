import { z } from 'zod';

import { documentProposalSchema, tripSuggestionSchema } from '../../domain/ai/proposals';
import { dateSchema, instantSchema } from '../../domain/records/fields';
import type { ApiSchemas } from './Api';

// Unknown fields are dropped, so that the server can add some without breaking installed apps.

const dateTimeSchema = z.iso.datetime({ offset: true }).transform(Date.parse).pipe(instantSchema);

/** The codes on which the app acts. It treats any other as `service_unavailable`. */
const HANDLED_ERROR_CODES = [
  'invalid_request',
  'invalid_code',
  'code_expired',
  'invalid_receipt',
  'premium_required',
  'age_declaration_required',
  'rate_limited',
  'quota_exhausted',
  'daily_limit_reached',
] as const satisfies ApiSchemas['ErrorCode'][];

export const errorReplySchema = z.object({ code: z.enum(HANDLED_ERROR_CODES), resetAt: dateTimeSchema.optional() });

export const emptyReplySchema = z.void();

export const sessionReplySchema = z.object({ token: z.string().min(1) });

export const accountReplySchema = z.object({ ageDeclared16: z.boolean(), premium: z.boolean() });

export const usageReplySchema = z.object({
  periodStart: dateSchema,
  used: z.int().nonnegative(),
  limit: z.int().nonnegative(),
  resetAt: dateTimeSchema,
});

export const tripReplySchema = z.object({ suggestions: z.array(tripSuggestionSchema), usage: usageReplySchema });

export const documentReplySchema = z.object({ proposal: documentProposalSchema, usage: usageReplySchema });
