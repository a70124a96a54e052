import type { Platform } from '../../platform';
import type { Unsubscribe } from '../../platform/device';
import { getSession, lockApp } from '../../store/sessionStore';

/** Locks the app when it returns after at least `autoLockSeconds` in the background. */
export function watchAutoLock(
  { clock, lifecycle }: Platform,
  autoLockSeconds: number,
): Unsubscribe {
  let backgroundedAtMs: number | null = null;

  return lifecycle.subscribe((state) => {
    if (state === 'background') backgroundedAtMs ??= clock.getElapsedMilliseconds();
    if (state !== 'active' || backgroundedAtMs === null) return;

    const session = getSession();
    if (session) {
      // Android's passcode screen backgrounds the app, so time before the unlock does not count.
      const absenceMs =
        clock.getElapsedMilliseconds() - Math.max(backgroundedAtMs, session.unlockedAtMs);
      if (absenceMs >= autoLockSeconds * 1000) lockApp('timeout');
    }
    backgroundedAtMs = null;
  });
}
