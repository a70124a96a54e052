import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { selectDrafts, type DraftRow } from '../db/drafts';
import type { ReminderTarget } from '../domain/reminders';
import { useOpenedKitStore } from '../store/openedKitStore';
import { showSnackbar } from '../store/overlayStore';
import { useReminderStore } from '../store/reminderStore';
import { runInBackground } from '../utils/scheduling';
import { useAppData, useSwitchVault } from './useAppData';

const FORM_PATHS = ['/document-form', '/page-preview', '/message-form'];

function getFormHref({ id, kind, isNew }: DraftRow): Href {
  return kind === 'document'
    ? { pathname: '/document-form', params: isNew ? {} : { documentId: id } }
    : { pathname: '/message-form', params: isNew ? {} : { messageId: id } };
}

/** Reopens the form that was open when the app was closed. `vaultId` is undefined while locked. */
export function useResumeDraft(vaultId: string | undefined): void {
  const { database } = usePlatform();
  const hasResumedRef = useRef(false);
  useEffect(() => {
    if (vaultId === undefined || hasResumedRef.current) return;
    hasResumedRef.current = true;
    if (useReminderStore.getState().pressedTarget) return;
    runInBackground(async () => {
      const [draft] = await selectDrafts(database, vaultId);
      if (draft && !router.canDismiss()) router.navigate(getFormHref(draft));
    });
  }, [database, vaultId]);
}

/**
 * Opens a pressed reminder's document or kit once no form is open.
 * `vaultId` is undefined while locked.
 */
export function useOpenPressedReminder(vaultId: string | undefined): void {
  const pressedTarget = useReminderStore((state) => state.pressedTarget);
  const { vaults } = useAppData();
  const switchVault = useSwitchVault();
  const isFormOpen = FORM_PATHS.includes(usePathname());

  const openTarget = useEffectEvent((target: ReminderTarget) => {
    const targetVault = vaults.find(({ id }) => id === target.vaultId);
    if (targetVault && targetVault.id !== vaultId) {
      switchVault(targetVault.id);
      showSnackbar({ kind: 'success', title: `Now showing “${targetVault.name}”` });
      return;
    }
    useReminderStore.setState({ pressedTarget: null });
    if (target.kind === 'document') router.navigate(`/document/${target.recordId}`);
    else if (router.canDismiss()) router.dismissTo('/family-kit');
    else router.navigate('/family-kit');
  });

  useEffect(() => {
    if (pressedTarget && vaultId !== undefined && !isFormOpen) openTarget(pressedTarget);
  }, [isFormOpen, pressedTarget, vaultId]);
}

/** Returns to a recipient's card or kit after Android has recreated the activity. */
export function useResumeOpenedKit(): void {
  useEffect(() => {
    const { card, isGuideOpen, origin } = useOpenedKitStore.getState();
    if (card && origin.kind === 'recipient') router.navigate(isGuideOpen ? '/guide' : '/pick-file');
  }, []);
}
