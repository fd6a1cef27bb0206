import { z } from 'zod';

/** Every error code of the API, with its HTTP status. Codes are stable. */
export const PROBLEM_STATUSES = {
  malformed_request: 400,
  sign_in_required: 401,
  invalid_credentials: 401,
  token_expired: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  edited_meanwhile: 409,
  email_taken: 409,
  out_of_stock: 409,
  price_changed: 409,
  terms_changed: 409,
  offer_overlaps: 409,
  status_step_forbidden: 409,
  limit_reached: 409,
  too_large: 413,
  unsupported_media_type: 415,
  invalid_input: 422,
  unreadable_file: 422,
  idempotency_key_reused: 422,
  payment_method_unavailable: 422,
  rate_limited: 429,
  internal_error: 500,
  payment_unavailable: 503,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

/** RFC 9457, sent as application/problem+json. */
export const problemSchema = z.looseObject({
  status: z.int(),
  code: z.string(),
  title: z.string(),
  detail: z.string(),
  /** With `invalid_input`: each faulty field by its dotted path. */
  fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.output<typeof problemSchema>;
