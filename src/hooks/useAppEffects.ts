import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { parseReminderId } from '../domain/reminders';
import { removeExpiredSharedFiles } from '../services/export/shareFile';
import { refreshEntitlement } from '../services/plans/purchases';
import { suspendProtectedKit } from '../services/recipient/openKitFile';
import { scheduleReminders } from '../services/reminders';
import { hideSnackbar, hideUpgradeSheet } from '../store/overlayStore';
import { useReminderStore } from '../store/reminderStore';
import { lockApp, subscribeToLock } from '../store/sessionStore';
import { runInBackground } from '../utils/scheduling';
import { DECRYPTED_KEY_PREFIX } from './queryClient';
import { useActionListener } from './useAction';

/** Drops everything decrypted when the app locks. */
export function useLockCleanup(): void {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  useEffect(() => {
    const unsubscribe = subscribeToLock(() => {
      queryClient.removeQueries({ queryKey: [DECRYPTED_KEY_PREFIX] });
      suspendProtectedKit();
      hideSnackbar();
      hideUpgradeSheet();
      runInBackground(() => removeExpiredSharedFiles(platform));
    });
    return () => {
      // Android can destroy the activity and keep the process, where nothing would time the absence.
      lockApp('launch');
      unsubscribe();
    };
  }, [platform, queryClient]);
}

/** Catches up with the clock, the store and the phone's settings at launch and on each return. */
export function useForegroundRefresh(): void {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  useEffect(() => {
    function refreshApp(): void {
      void queryClient.invalidateQueries();
      runInBackground(() => removeExpiredSharedFiles(platform));
      runInBackground(() => scheduleReminders(platform));
      runInBackground(async () => {
        await refreshEntitlement(platform);
        await queryClient.invalidateQueries({ queryKey: ['appData'] });
      });
    }

    refreshApp();
    const subscriptions = [
      platform.lifecycle.subscribe((state) => {
        if (state === 'active') refreshApp();
      }),
      platform.network.subscribe(refreshApp),
      platform.billing.subscribeToPurchases(refreshApp),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [platform, queryClient]);
}

/** Reconciles the reminders after every change, and remembers a pressed one until the unlock. */
export function useReminders(): void {
  const platform = usePlatform();
  useActionListener(() => runInBackground(() => scheduleReminders(platform)));
  useEffect(
    () =>
      platform.notifier.subscribeToPresses((id) =>
        useReminderStore.setState({ pressedTarget: parseReminderId(id) }),
      ),
    [platform],
  );
}
