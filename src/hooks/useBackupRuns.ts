import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { runBackup, runBackupIfDue } from '../services/backup/runBackup';
import { useBackupStore } from '../store/backupStore';
import { useSessionStore } from '../store/sessionStore';
import { runInBackground } from '../utils/scheduling';
import { useActionListener } from './useAction';
import { useAppData } from './useAppData';

/** The phone reports no event when an unreachable server comes back. */
const OFFLINE_RETRY_DELAY_MS = 60_000;

export function useIsBackupRunning(): boolean {
  return useBackupStore((state) => state.runFraction !== null);
}

function useOfflineRetry(): void {
  const platform = usePlatform();
  const isRunning = useIsBackupRunning();
  const isUnlocked = useSessionStore((state) => state.session !== null);
  const isWaiting = useAppData().backup.lastError === 'offline' && isUnlocked && !isRunning;
  useEffect(() => {
    if (!isWaiting) return;
    const retryBackup = (): void => runInBackground(() => runBackup(platform));
    const timer = setTimeout(retryBackup, OFFLINE_RETRY_DELAY_MS);
    const unsubscribe = platform.network.subscribe((isOnline) => {
      if (isOnline) retryBackup();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isWaiting, platform]);
}

/** Backs up after each change, unlock and change of plan, and when the connection returns. */
export function useBackupRuns(): void {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const unlockedAtMs = useSessionStore((state) => state.session?.unlockedAtMs);
  const { tier } = useAppData().plan;

  useOfflineRetry();
  useActionListener(() => runInBackground(() => runBackupIfDue(platform)));
  useEffect(() => {
    if (unlockedAtMs === undefined) useBackupStore.setState({ damagedTitle: null });
    else runInBackground(() => runBackup(platform));
  }, [platform, tier, unlockedAtMs]);
  useEffect(
    () =>
      useBackupStore.subscribe((state, previousState) => {
        const hasRunEnded = state.runFraction === null && previousState.runFraction !== null;
        if (hasRunEnded) void queryClient.invalidateQueries();
      }),
    [queryClient],
  );
}
