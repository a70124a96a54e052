import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useForegroundRefresh, useLockCleanup, useReminders } from '../../hooks/useAppEffects';
import { useBackupRuns } from '../../hooks/useBackupRuns';
import { hideSnackbar, useOverlayStore } from '../../store/overlayStore';
import { PrivacyCover } from '../lock/PrivacyCover';
import { UpgradeSheet } from '../plans/UpgradeSheet';
import { Snackbar } from '../primitives/Snackbar';
import { DoubleTapGuard } from './DoubleTapGuard';

/** Returns false, so that the touch goes on to its target. */
function hideSnackbarOnTouch(): boolean {
  hideSnackbar();
  return false;
}

/** Runs the app-wide effects, and stacks the screens, modals, snackbar and privacy cover. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  useLockCleanup();
  useForegroundRefresh();
  useReminders();
  useBackupRuns();
  const upgradeReason = useOverlayStore((state) => state.upgradeReason);
  const hasModal = useOverlayStore((state) => state.modalCount > 0);

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={hideSnackbarOnTouch}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={hasModal ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
        {upgradeReason && <UpgradeSheet reason={upgradeReason} />}
      </PortalProvider>
      <DoubleTapGuard />
      <Snackbar />
      <PrivacyCover />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
