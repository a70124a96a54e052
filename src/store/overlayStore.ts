import { create } from 'zustand';

import type { PaidFeature } from '../domain/plans';

export interface SnackbarMessage {
  kind: 'success' | 'error';
  title: string;
  advice?: string;
}

interface OverlayState {
  snackbar: SnackbarMessage | null;
  /** The height of the controls at the bottom of the focused screen. */
  snackbarClearance: number;
  /** Why the upgrade sheet is open, or null while it is closed. */
  upgradeReason: PaidFeature | null;
  /** The number of open dialogs and sheets. */
  modalCount: number;
  /** The position of a tap that could still become a double tap. */
  recentTap: { pageX: number; pageY: number } | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  snackbar: null,
  snackbarClearance: 0,
  upgradeReason: null,
  modalCount: 0,
  recentTap: null,
}));

export function showSnackbar(snackbar: SnackbarMessage): void {
  useOverlayStore.setState({ snackbar });
}

export function hideSnackbar(): void {
  useOverlayStore.setState({ snackbar: null });
}

export function showUpgradeSheet(upgradeReason: PaidFeature): void {
  useOverlayStore.setState({ upgradeReason });
}

export function hideUpgradeSheet(): void {
  useOverlayStore.setState({ upgradeReason: null });
}

/** Counts one modal as open until the returned function is called. */
export function registerModal(): () => void {
  useOverlayStore.setState((state) => ({ modalCount: state.modalCount + 1 }));
  return () => useOverlayStore.setState((state) => ({ modalCount: state.modalCount - 1 }));
}

export function setRecentTap(recentTap: OverlayState['recentTap']): void {
  useOverlayStore.setState({ recentTap });
}
