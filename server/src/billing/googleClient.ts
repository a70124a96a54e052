import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';

import type { GoogleConfig } from '../config/config';
import {
  parseProductPurchase,
  parseSubscriptionPurchase,
  type GooglePurchase,
} from './googlePurchases';
import { createOutageError, InvalidCredentialError, PRODUCT_IDS, type Plan } from './verifier';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const STORE_NAME = 'Google Play';

const RESOURCES = {
  annual: {
    statusPath: 'subscriptionsv2',
    acknowledgePath: 'subscriptions',
    parsePurchase: parseSubscriptionPurchase,
  },
  lifetime: {
    statusPath: 'productsv2',
    acknowledgePath: 'products',
    parsePurchase: parseProductPurchase,
  },
};

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export interface GoogleClient {
  /** Resolves to null when the purchase expired too long ago for Google to report it. */
  fetchPurchase(plan: Plan, purchaseToken: string): Promise<GooglePurchase | null>;
  /** Google accepts `accountId` only for a resubscription outside the app. */
  acknowledgePurchase(plan: Plan, purchaseToken: string, accountId?: string): Promise<void>;
}

export function createGoogleClient(
  config: GoogleConfig,
  fetchImplementation: typeof fetch,
): GoogleClient {
  const purchasesUrl = `${API_URL}/${encodeURIComponent(config.packageName)}/purchases`;
  const authClient = new JWT({
    email: config.serviceAccount.email,
    key: config.serviceAccount.privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation },
  });

  return {
    async fetchPurchase(plan, purchaseToken) {
      // A separate step, because HTTP 400 from the OAuth endpoint does not concern purchaseToken.
      await authClient.getAccessToken().catch((error: unknown) => {
        throw createOutageError(STORE_NAME, `${describeFailure(error)} from the OAuth endpoint`);
      });
      const { statusPath, parsePurchase } = RESOURCES[plan];
      const url = `${purchasesUrl}/${statusPath}/tokens/${encodeURIComponent(purchaseToken)}`;
      try {
        const response = await authClient.request({ url });
        return parsePurchase(response.data);
      } catch (error) {
        if (getErrorResponse(error)?.status === 410) return null;
        if (isUnknownTokenError(error)) {
          throw new InvalidCredentialError('Google Play does not recognise purchaseToken.');
        }
        throw createOutageError(STORE_NAME, describeFailure(error));
      }
    },

    async acknowledgePurchase(plan, purchaseToken, accountId) {
      const productUrl = `${purchasesUrl}/${RESOURCES[plan].acknowledgePath}/${PRODUCT_IDS[plan]}`;
      try {
        await authClient.request({
          method: 'POST',
          url: `${productUrl}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`,
          data: accountId ? { externalAccountIds: { obfuscatedAccountId: accountId } } : {},
        });
      } catch (error) {
        throw createOutageError(STORE_NAME, `${describeFailure(error)} for the acknowledgement`);
      }
    },
  };
}

function getErrorResponse(error: unknown): gaxios.GaxiosResponse<unknown> | undefined {
  return error instanceof gaxios.GaxiosError ? error.response : undefined;
}

function isUnknownTokenError(error: unknown): boolean {
  const response = getErrorResponse(error);
  if (response?.status !== 400 && response?.status !== 404) return false;
  // applicationNotFound means that GOOGLE_PACKAGE_NAME is wrong.
  const details = errorBodySchema.safeParse(response.data).data?.error.errors ?? [];
  return !details.some(({ reason }) => reason === 'applicationNotFound');
}

function describeFailure(error: unknown): string {
  const response = getErrorResponse(error);
  return response ? `HTTP ${response.status}` : 'no valid response';
}
