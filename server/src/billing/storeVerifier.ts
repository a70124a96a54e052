import type { Config } from '../config/config';
import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import { InvalidCredentialError, type Verifier } from './verifier';

const STORE_TIMEOUT_MS = 5000;

/** Passes each credential, without its `apple.` or `google.` prefix, to that store's verifier. */
export function createStoreVerifier(
  config: Pick<Config, 'apple' | 'google'>,
  fetchImplementation: typeof fetch,
  timeoutMs: number = STORE_TIMEOUT_MS,
): Verifier {
  const fetchWithTimeout: typeof fetch = (url, init) =>
    fetchImplementation(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  const verifiersByPrefix = {
    'apple.': createAppleVerifier(config.apple, fetchWithTimeout),
    'google.': createGoogleVerifier(config.google, fetchWithTimeout),
  };

  function selectVerifier(credential: string): { verifier: Verifier; payload: string } {
    for (const [prefix, verifier] of Object.entries(verifiersByPrefix)) {
      if (credential.startsWith(prefix)) {
        return { verifier, payload: credential.slice(prefix.length) };
      }
    }
    throw new InvalidCredentialError('Expected the prefix "apple." or "google.".');
  }

  return {
    async verifyReceipt(receipt) {
      const { verifier, payload } = selectVerifier(receipt);
      return verifier.verifyReceipt(payload);
    },
    async identifyOwner(accountToken) {
      const { verifier, payload } = selectVerifier(accountToken);
      return verifier.identifyOwner(payload);
    },
  };
}
