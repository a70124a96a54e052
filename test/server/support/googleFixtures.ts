import { startBillingServer } from './startBillingServer';
import { APP_ID } from './testSettings';

export const OAUTH_ENDPOINT = 'oauth2.googleapis.com/token';
export const PURCHASES_ENDPOINT = `androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}/purchases`;
export const TOKEN = 'abcdef.AO-J1O_token';
export const SUBSCRIPTION_ENDPOINT = `${PURCHASES_ENDPOINT}/subscriptionsv2/tokens/${TOKEN}`;
export const ANNUAL_RECEIPT = `google.annual.${TOKEN}`;
export const LIFETIME_RECEIPT = `google.lifetime.${TOKEN}`;

export async function startGoogleServer() {
  const server = await startBillingServer();
  server.setResponse(OAUTH_ENDPOINT, {
    access_token: 'access-token',
    expires_in: 3599,
    token_type: 'Bearer',
  });
  return {
    ...server,

    setSubscription({
      state = 'ACTIVE',
      expiryTime = '2048-01-01T00:00:00.123456789Z',
      token = TOKEN,
      ...changes
    } = {}) {
      server.setResponse(`${PURCHASES_ENDPOINT}/subscriptionsv2/tokens/${token}`, {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: 'alice' },
        lineItems: [{ productId: 'hearthfile.annual', expiryTime }],
        ...changes,
      });
    },

    setProduct({ state = 'PURCHASED', refundableQuantity = 1, ...changes } = {}) {
      server.setResponse(`${PURCHASES_ENDPOINT}/productsv2/tokens/${TOKEN}`, {
        kind: 'androidpublisher#productPurchaseV2',
        purchaseStateContext: { purchaseState: state },
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        obfuscatedExternalAccountId: 'alice',
        productLineItem: [
          { productId: 'hearthfile.lifetime', productOfferDetails: { refundableQuantity } },
        ],
        ...changes,
      });
    },

    setError(status, reason, endpoint = SUBSCRIPTION_ENDPOINT) {
      server.setResponse(endpoint, { error: { code: status, errors: [{ reason }] } }, status);
    },
  };
}
