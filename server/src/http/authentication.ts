import type { Request, RequestHandler, Response } from 'express';

import type { BackupStore } from '../backup/backupStore';
import { ApiError } from '../errors';
import { hashText } from '../hashText';
import { InvalidCredentialError, type Verifier } from '../billing/verifier';

/** Identifies the owner if the account token has been verified before. */
export function lookUpKnownToken(store: BackupStore): RequestHandler {
  return async (request, response, next) => {
    response.locals.ownerHash = await store.findOwnerHash(hashText(readAccountToken(request)));
    next();
  };
}

/** Verifies an account token that `lookUpKnownToken` did not find, and saves its hash. */
export function verifyUnknownToken(store: BackupStore, verifier: Verifier): RequestHandler {
  return async (request, response, next) => {
    if (isOwnerKnown(response)) return next();
    const accountToken = readAccountToken(request);
    try {
      response.locals.ownerHash = hashText(await verifier.identifyOwner(accountToken));
    } catch (error) {
      if (error instanceof InvalidCredentialError)
        throw new ApiError('invalid_token', error.message);
      throw error;
    }
    await store.saveTokenHash(hashText(accountToken), getOwnerHash(response));
    next();
  };
}

export function isOwnerKnown(response: Response): boolean {
  return typeof response.locals.ownerHash === 'string';
}

export function getOwnerHash(response: Response): string {
  if (!isOwnerKnown(response)) throw new Error('The route has no authentication middleware.');
  return response.locals.ownerHash;
}

function readAccountToken(request: Request): string {
  const accountToken = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!accountToken) {
    throw new ApiError('invalid_token', 'Authorization must be "Bearer {accountToken}".');
  }
  return accountToken;
}
