import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { ApiError } from '../errors';

/** The shape of the client errors that Express and its body parsers raise. */
const expressErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, code, message, details } = convertToApiError(error);
  // pino-http logs response.err. A client error is not logged: its message can quote the body.
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).json({ error: code, message, ...details });
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const expressError = expressErrorSchema.safeParse(error).data;
  if (!expressError) return new ApiError('internal_error', 'The server failed. Retry later.');
  switch (expressError.status) {
    case 413:
      return new ApiError('body_too_large', `The body exceeds ${expressError.limit} bytes.`);
    case 415:
      return new ApiError(
        'unsupported_media_type',
        'The charset or Content-Encoding is not supported.',
      );
    default:
      return new ApiError('invalid_request', 'The URL or the body is malformed.');
  }
}
