import {
  APIException,
  Status,
  VerificationException,
  VerificationStatus,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import type { AppleConfig } from '../config/config';
import { createAppleClients, type AppleClient } from './appleClient';
import {
  createOutageError,
  FREE_ENTITLEMENT,
  getAnnualEntitlement,
  InvalidCredentialError,
  LIFETIME_ENTITLEMENT,
  PRODUCT_IDS,
  type Entitlement,
  type Verifier,
} from './verifier';

const subscriptionSchema = z.object({
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const timestampSchema = z.number();

export function createAppleVerifier(
  config: AppleConfig,
  fetchImplementation: typeof fetch,
): Verifier {
  const clients = createAppleClients(config, fetchImplementation);

  return {
    async verifyReceipt(jws) {
      const { client, payload } = await decodeInAnyEnvironment(clients, (signedData) =>
        signedData.verifyAndDecodeTransaction(jws),
      );
      // The JWS cannot show a later renewal or refund, so the status comes from the server API.
      const { productId, transactionId, originalTransactionId } = payload;
      if (productId === PRODUCT_IDS.lifetime && transactionId) {
        return fetchLifetimeEntitlement(client, transactionId).catch(throwOutageError);
      }
      if (productId === PRODUCT_IDS.annual && originalTransactionId) {
        return fetchAnnualEntitlement(client, originalTransactionId).catch(throwOutageError);
      }
      throw new InvalidCredentialError('The transaction has an unknown productId.');
    },

    async identifyOwner(jws) {
      const { client, payload } = await decodeInAnyEnvironment(clients, (signedData) =>
        signedData.verifyAndDecodeAppTransaction(jws),
      );
      if (!payload.appTransactionId) {
        throw new InvalidCredentialError('The app transaction has no appTransactionId.');
      }
      return `apple:${client.environment}:${payload.appTransactionId}`;
    },
  };
}

async function decodeInAnyEnvironment<T>(
  clients: AppleClient[],
  decodePayload: (signedData: SignedDataVerifier) => Promise<T>,
): Promise<{ client: AppleClient; payload: T }> {
  const failures: string[] = [];
  for (const client of clients) {
    try {
      return { client, payload: await decodePayload(client.signedData) };
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      failures.push(`${client.environment}: ${VerificationStatus[error.status]}`);
    }
  }
  throw new InvalidCredentialError(`The JWS failed verification (${failures.join(', ')}).`);
}

async function fetchLifetimeEntitlement(
  { api, signedData }: AppleClient,
  transactionId: string,
): Promise<Entitlement> {
  const { signedTransactionInfo = '' } = await api.getTransactionInfo(transactionId);
  const transaction = await signedData.verifyAndDecodeTransaction(signedTransactionInfo);
  return transaction.revocationDate ? FREE_ENTITLEMENT : LIFETIME_ENTITLEMENT;
}

async function fetchAnnualEntitlement(
  { api, signedData }: AppleClient,
  originalTransactionId: string,
): Promise<Entitlement> {
  const { data: groups = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
  const { status, signedTransactionInfo, signedRenewalInfo } = subscriptionSchema.parse(
    groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId),
  );

  if (status === Status.ACTIVE) {
    const transaction = await signedData.verifyAndDecodeTransaction(signedTransactionInfo);
    if (transaction.revocationDate) return FREE_ENTITLEMENT;
    return getAnnualEntitlement(timestampSchema.parse(transaction.expiresDate));
  }
  if (status === Status.BILLING_GRACE_PERIOD) {
    const renewal = await signedData.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return getAnnualEntitlement(timestampSchema.parse(renewal.gracePeriodExpiresDate));
  }
  return FREE_ENTITLEMENT;
}

/** Apple signed the transaction, so even HTTP 404 is a failure of the API and not of the receipt. */
function throwOutageError(error: unknown): never {
  const reason =
    error instanceof APIException ? `HTTP ${error.httpStatusCode}` : 'no valid response';
  throw createOutageError('the App Store', reason);
}
