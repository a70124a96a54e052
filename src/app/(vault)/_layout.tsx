import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { CoveredNavigator } from '../../components/lock/CoveredNavigator';
import { LockScreen } from '../../components/lock/LockScreen';
import { MissingKeyScreen } from '../../components/lock/MissingKeyScreen';
import { VaultGuard } from '../../components/lock/VaultGuard';
import { OpenKitButtons } from '../../components/recipient/OpenKitButtons';
import { VaultContext } from '../../contexts/VaultContext';
import { findActiveVault } from '../../domain/vaults';
import { useAppData } from '../../hooks/useAppData';
import { useOpenPressedReminder, useResumeDraft, useResumeOpenedKit } from '../../hooks/useResume';
import { useSessionStore } from '../../store/sessionStore';

export const unstable_settings = { anchor: '(tabs)' };

export default function VaultLayout(): ReactNode {
  const activeVault = findActiveVault(useAppData().vaults);
  const session = useSessionStore((state) => state.session);
  const key = activeVault && session?.keys.get(activeVault.keyRef);
  const vault = useMemo(
    () => (activeVault && key ? { ...activeVault, key } : null),
    [activeVault, key],
  );
  useResumeOpenedKit();
  useResumeDraft(vault?.id);
  useOpenPressedReminder(vault?.id);

  const cover = session ? (
    activeVault && !key && <MissingKeyScreen vault={activeVault} />
  ) : (
    <LockScreen
      title="Your vault is locked"
      description="Unlock it to see your documents."
      secondaryActions={<OpenKitButtons variant="text" />}
      onBackPress={() => BackHandler.exitApp()}
    />
  );

  return (
    <VaultContext value={vault}>
      <CoveredNavigator cover={cover}>
        <Stack
          screenOptions={{ headerShown: false }}
          // The tab navigator guards its own screens, so that it keeps the selected tab.
          screenLayout={({ route, children }) =>
            route.name === '(tabs)' ? children : <VaultGuard>{children}</VaultGuard>
          }
        />
      </CoveredNavigator>
    </VaultContext>
  );
}
