import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';

import { createFailure, type Api, type ApiResult, type CallOptions } from './Api';
import {
  accountReplySchema,
  documentReplySchema,
  emptyReplySchema,
  errorReplySchema,
  sessionReplySchema,
  tripReplySchema,
  usageReplySchema,
} from './replySchemas';
import type { paths } from './schema';

interface HttpApiOptions {
  /** With null, every call fails as `service_unavailable`. */
  baseUrl: string | null;
  /** Defaults to the global `fetch`. */
  fetch?: (request: Request) => Promise<Response>;
}

interface Reply<Body> {
  data?: Body;
  error?: unknown;
  response: Response;
}

/** Returns null unless `address` is an HTTPS URL, so that a release never sends a token or a document in clear text. */
export function requireHttps(address: string | undefined): string | null {
  const trimmedAddress = address?.trim() ?? '';
  return /^https:\/\/[^\s/]/i.test(trimmedAddress) ? trimmedAddress : null;
}

function parseReply<Value>({ data, error, response }: Reply<unknown>, schema: z.ZodType<Value>): ApiResult<Value> {
  if (response.status === 401) return createFailure('not_authenticated');
  if (!response.ok)
    return { ok: false, error: errorReplySchema.safeParse(error).data ?? { code: 'service_unavailable' } };
  const body = schema.safeParse(data);
  return body.success ? { ok: true, value: body.data } : createFailure('service_unavailable');
}

export function createHttpApi({ baseUrl, fetch }: HttpApiOptions): Api {
  /** `Body` makes the compiler check `schema` against the generated type of the reply. */
  async function sendRequest<Value, Body>(
    { language, token, signal }: CallOptions,
    schema: z.ZodType<Value, Body>,
    send: (client: Client<paths>) => Promise<Reply<NoInfer<Body>>>,
  ): Promise<ApiResult<Value>> {
    if (baseUrl === null) return createFailure('service_unavailable');
    const headers = { 'Accept-Language': language, Authorization: token && `Bearer ${token}` };
    try {
      return parseReply(await send(createClient<paths>({ baseUrl, fetch, headers, signal })), schema);
    } catch {
      // A network error, an abort, or a body that is not JSON.
      return createFailure(signal.aborted ? 'cancelled' : 'service_unavailable');
    }
  }

  return {
    requestCode: (body, options) =>
      sendRequest(options, emptyReplySchema, (client) => client.POST('/auth/request-code', { body })),
    verifyCode: (body, options) =>
      sendRequest(options, sessionReplySchema, (client) => client.POST('/auth/verify', { body })),
    signOut: (options) => sendRequest(options, emptyReplySchema, (client) => client.POST('/auth/sign-out')),
    deleteAccount: (options) => sendRequest(options, emptyReplySchema, (client) => client.DELETE('/account')),
    declareAge: (body, options) =>
      sendRequest(options, accountReplySchema, (client) => client.PUT('/account/age-declaration', { body })),
    submitReceipt: (body, options) =>
      sendRequest(options, accountReplySchema, (client) => client.PUT('/account/receipt', { body })),
    getUsage: (options) => sendRequest(options, usageReplySchema, (client) => client.GET('/ai/usage')),
    suggestTripItems: (body, options) =>
      sendRequest(options, tripReplySchema, (client) => client.POST('/ai/trip-suggestions', { body })),
    analyzeDocument: (body, options) =>
      sendRequest(options, documentReplySchema, (client) => client.POST('/ai/document', { body })),
  };
}
