import type { Platform } from '../../platform';
import type { Clock, Unsubscribe } from '../../platform/device';
import { lockApp, useSessionStore } from '../../store/sessionStore';

const { getState, setState } = useSessionStore;

/** Locks the app if its current absence has reached the timeout. */
export function lockIfTimedOut(clock: Clock): void {
  const { absence, session } = getState();
  if (!absence || !session) return;
  // Android's passcode screen backgrounds the app, so time before the unlock does not count.
  const startMs = Math.max(absence.startedAtMs, session.unlockedAtMs);
  if (clock.getElapsedMilliseconds() - startMs >= absence.timeoutMs) lockApp('timeout');
}

/** Locks the app when it returns after at least `autoLockSeconds` in the background. */
export function watchAutoLock(
  { clock, lifecycle }: Platform,
  autoLockSeconds: number,
): Unsubscribe {
  const timeoutMs = autoLockSeconds * 1000;
  setState({ absence: null });

  return lifecycle.subscribe((state) => {
    if (state === 'background' && !getState().absence) {
      setState({ absence: { startedAtMs: clock.getElapsedMilliseconds(), timeoutMs } });
    } else if (state === 'active') {
      lockIfTimedOut(clock);
      setState({ absence: null });
    }
  });
}
