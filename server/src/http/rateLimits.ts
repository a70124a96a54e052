import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';

import { ApiError } from '../errors';
import { getOwnerHash, isOwnerKnown } from './authentication';

const MINUTE_MS = 60_000;

const sharedOptions: Partial<Options> = {
  standardHeaders: 'draft-7',
  legacyHeaders: false,
  handler: (_request, _response, next) =>
    next(new ApiError('rate_limited', 'Too many requests. Wait for Retry-After seconds.')),
};

/** Limits, for each client address, the requests that can cause a call to a store. */
export function limitVerifications(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    ...sharedOptions,
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    skip: (_request, response) => isOwnerKnown(response),
  });
}

export function limitOwnerRequests(requestsPerHour: number): RequestHandler {
  return rateLimit({
    ...sharedOptions,
    windowMs: 60 * MINUTE_MS,
    limit: requestsPerHour,
    keyGenerator: (_request, response) => getOwnerHash(response),
  });
}
