import express, { type Request, type RequestHandler } from 'express';
import type { z } from 'zod';

import { ApiError } from '../errors';

export function parseJsonBody(maxBytes: number): RequestHandler {
  return requireContentType('application/json', express.json({ limit: maxBytes, inflate: false }));
}

export function parseBinaryBody(maxBytes: number): RequestHandler {
  return requireContentType(
    'application/octet-stream',
    express.raw({ limit: maxBytes, inflate: false }),
  );
}

function requireContentType(contentType: string, parseBody: RequestHandler): RequestHandler {
  return (request, response, next) => {
    if (!request.is(contentType)) {
      throw new ApiError(
        'unsupported_media_type',
        `Expected a body of Content-Type ${contentType}.`,
      );
    }
    parseBody(request, response, next);
  };
}

export function validateInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/** Returns the version in If-Match, or null for `If-None-Match: *`. */
export function readExpectedVersion(request: Request): string | null {
  const ifMatch = request.get('If-Match');
  const ifNoneMatch = request.get('If-None-Match');
  const usage = 'Send either If-Match: "{version}" or If-None-Match: *.';
  if (!ifMatch && !ifNoneMatch) throw new ApiError('precondition_required', usage);
  if (!ifMatch && ifNoneMatch === '*') return null;

  // A proxy that compresses responses adds W/ to the ETag.
  const version = ifMatch?.match(/^(?:W\/)?"([0-9a-f]{64})"$/)?.[1];
  if (!version || ifNoneMatch) throw new ApiError('invalid_request', usage);
  return version;
}
