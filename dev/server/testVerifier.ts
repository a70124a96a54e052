import {
  getAnnualEntitlement,
  InvalidCredentialError,
  LIFETIME_ENTITLEMENT,
  type Verifier,
} from '../../server/src/billing/verifier';

/** Stands in for both stores. It accepts unsigned credentials, so anyone can be any account. */
export const testVerifier: Verifier = {
  async verifyReceipt(receipt) {
    const match = receipt.match(/^test\.[a-z0-9-]+\.(?:lifetime|annual\.(\d{1,15}))$/);
    if (!match) {
      throw new InvalidCredentialError(
        'Expected "test.{account}.lifetime" or "test.{account}.annual.{expiresAtUnixMs}".',
      );
    }
    const [, expiresAtMs] = match;
    return expiresAtMs ? getAnnualEntitlement(Number(expiresAtMs)) : LIFETIME_ENTITLEMENT;
  },

  async identifyOwner(accountToken) {
    const account = accountToken.match(/^test\.([a-z0-9-]+)$/)?.[1];
    if (!account) throw new InvalidCredentialError('Expected "test.{account}".');
    return `test:${account}`;
  },
};
