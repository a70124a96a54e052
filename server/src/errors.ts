const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_token: 401,
  route_not_found: 404,
  blob_not_found: 404,
  key_not_found: 404,
  index_not_found: 404,
  blob_conflict: 409,
  blob_committed: 409,
  missing_blobs: 409,
  missing_key: 409,
  version_conflict: 412,
  body_too_large: 413,
  unsupported_media_type: 415,
  invalid_receipt: 422,
  precondition_required: 428,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
  database_unavailable: 503,
  quota_exceeded: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

/** An error whose `code`, `message` and `details` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.details = details;
  }
}

export function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}
