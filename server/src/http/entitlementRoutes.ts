import { Router } from 'express';

import { ApiError } from '../errors';
import { MAX_JSON_BODY_BYTES } from '../limits';
import { InvalidCredentialError, type Verifier } from '../billing/verifier';
import { parseJsonBody, validateInput } from './requestInput';
import { receiptSchema } from './schemas';

export function createEntitlementRouter(verifier: Verifier): Router {
  const router = Router();

  router
    .route('/entitlements/verify')
    .post(parseJsonBody(MAX_JSON_BODY_BYTES), async (request, response) => {
      const { receipt } = validateInput(receiptSchema, request.body);
      try {
        response.json(await verifier.verifyReceipt(receipt));
      } catch (error) {
        if (error instanceof InvalidCredentialError)
          throw new ApiError('invalid_receipt', error.message);
        throw error;
      }
    });

  return router;
}
