import { selectKeyRefs } from '../../db/keystoreEntries';
import type { Platform } from '../../platform';
import type { AuthenticationResult } from '../../platform/device';
import { getSession, startSession } from '../../store/sessionStore';
import { decodeHex } from '../../utils/bytes';

export class AuthenticationError extends Error {
  constructor(readonly result: Exclude<AuthenticationResult, 'success'>) {
    super(`Authentication did not succeed: result=${result}`);
  }
}

/** The only function that reads keys from the keystore. */
async function authenticateAndLoadKeys(
  { authenticator, clock, database, keyStore }: Platform,
  promptMessage: string,
): Promise<void> {
  const result = await authenticator.authenticate(promptMessage);
  if (result !== 'success') throw new AuthenticationError(result);

  const unlockedAtMs = clock.getElapsedMilliseconds();
  const keys = new Map<string, Uint8Array>();
  for (const keyRef of await selectKeyRefs(database, { isInUse: true })) {
    const keyHex = await keyStore.getSecret(keyRef);
    if (keyHex !== null) keys.set(keyRef, decodeHex(keyHex));
  }
  startSession(keys, unlockedAtMs);
}

/** The system shows one prompt at a time, so concurrent callers share it. */
let pendingUnlock: Promise<void> | null = null;

/** Prompts unless the app is already unlocked. Throws AuthenticationError when it stays locked. */
export async function ensureUnlocked(platform: Platform, promptMessage: string): Promise<void> {
  if (getSession()) return;
  pendingUnlock ??= authenticateAndLoadKeys(platform, promptMessage).finally(() => {
    pendingUnlock = null;
  });
  await pendingUnlock;
}
