import { z } from 'zod';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;

const MAX_EMAIL_LENGTH = 254;
const WHOLE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** The server validates the address fully, so this schema rejects only a malformed one. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH)
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
});

/** Returns up to `CODE_LENGTH` digits of typed or pasted `text`, which may be a whole sentence of the mail. */
export function extractCode(text: string): string {
  const match = WHOLE_CODE.exec(text);
  return match ? `${match[1]}${match[2]}` : text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
