import type { AiUsage } from '../../domain/ai/aiGate';
import type { DocumentProposal, TripSuggestion } from '../../domain/ai/proposals';
import type { Language } from '../../domain/records/settings';
import type { components } from './schema';

export type ApiSchemas = components['schemas'];

/** `service_unavailable` also stands for a network error, a timeout, a malformed reply and a missing server address. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'offline' | 'cancelled';

export interface ApiError {
  code: ApiErrorCode;
  /** Epoch milliseconds. Set for a 403 and a 429. */
  resetAt?: number;
}

export type ApiResult<Value = void> = { ok: true; value: Value } | { ok: false; error: ApiError };

export interface CallOptions {
  language: Language;
  signal: AbortSignal;
  token?: string;
}

/** Aviso's server. Each method makes one request, and never retries or rejects. */
export interface Api {
  requestCode(body: ApiSchemas['CodeRequest'], options: CallOptions): Promise<ApiResult>;
  verifyCode(body: ApiSchemas['VerifyRequest'], options: CallOptions): Promise<ApiResult<{ token: string }>>;
  /** Revokes the account's tokens on every device. */
  signOut(options: CallOptions): Promise<ApiResult>;
  deleteAccount(options: CallOptions): Promise<ApiResult>;
  declareAge(body: ApiSchemas['AgeDeclarationRequest'], options: CallOptions): Promise<ApiResult<unknown>>;
  submitReceipt(body: ApiSchemas['ReceiptRequest'], options: CallOptions): Promise<ApiResult<unknown>>;
  getUsage(options: CallOptions): Promise<ApiResult<AiUsage>>;
  suggestTripItems(
    body: ApiSchemas['TripSuggestionsRequest'],
    options: CallOptions,
  ): Promise<ApiResult<{ suggestions: TripSuggestion[]; usage: AiUsage }>>;
  analyzeDocument(
    body: ApiSchemas['DocumentRequest'],
    options: CallOptions,
  ): Promise<ApiResult<{ proposal: DocumentProposal; usage: AiUsage }>>;
}

export function createFailure(code: ApiErrorCode): { ok: false; error: ApiError } {
  return { ok: false, error: { code } };
}
