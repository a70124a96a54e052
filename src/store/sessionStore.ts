import { create } from 'zustand';

/** Exists only while the app is unlocked. */
export interface Session {
  /** Keys by `keyRef`. A key that the keystore has lost is absent. */
  keys: ReadonlyMap<string, Uint8Array>;
  /** Reading of `Clock.getElapsedMilliseconds` at the unlock. */
  unlockedAtMs: number;
  /** Aborted by the lock, which stops long operations that hold a key. */
  abortController: AbortController;
}

export type LockReason = 'launch' | 'timeout' | 'button';

interface SessionState {
  session: Session | null;
  lockReason: LockReason;
  /** Set from when the app enters the background until it is active again. */
  absence: { startedAtMs: number; timeoutMs: number } | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  lockReason: 'launch',
  absence: null,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function getSessionKey(keyRef: string): Uint8Array {
  const key = getSession()?.keys.get(keyRef);
  if (!key) throw new Error(`The app is locked or the keystore has lost the key: keyRef=${keyRef}`);
  return key;
}

export function startSession(keys: ReadonlyMap<string, Uint8Array>, unlockedAtMs: number): void {
  useSessionStore.setState({
    session: { keys, unlockedAtMs, abortController: new AbortController() },
  });
}

export function lockApp(lockReason: LockReason): void {
  getSession()?.abortController.abort();
  useSessionStore.setState({ session: null, lockReason });
}

/** Calls `listener` synchronously each time the app locks. */
export function subscribeToLock(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) listener();
  });
}

/** Does nothing while locked: the next unlock reads the key from the keystore. */
export function addSessionKey(keyRef: string, key: Uint8Array): void {
  const session = getSession();
  if (!session) return;
  useSessionStore.setState({
    session: { ...session, keys: new Map(session.keys).set(keyRef, key) },
  });
}

export function removeSessionKey(keyRef: string): void {
  const session = getSession();
  if (!session) return;
  const keys = new Map(session.keys);
  keys.delete(keyRef);
  useSessionStore.setState({ session: { ...session, keys } });
}
