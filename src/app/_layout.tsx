import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '../components/shell/AppShell';
import { AppTheme } from '../components/shell/AppTheme';
import { usePlatform } from '../contexts/PlatformContext';
import { useLaunch } from '../hooks/useLaunch';
import { closeKit } from '../services/recipient/openKitFile';

export { ErrorScreen as ErrorBoundary } from '../components/shell/ErrorScreen';

export default function RootLayout(): ReactNode {
  const platform = usePlatform();
  const appData = useLaunch();
  if (!appData) return null;

  const hasVault = appData.vaults.length > 0;
  return (
    <AppTheme appearance={appData.settings.appearance}>
      <AppShell>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={hasVault}>
            <Stack.Screen name="(vault)" />
          </Stack.Protected>
          <Stack.Protected guard={!hasVault}>
            <Stack.Screen name="(setup)/welcome" />
            <Stack.Screen name="(setup)/onboarding" />
          </Stack.Protected>
          <Stack.Screen name="(recipient)" listeners={{ beforeRemove: () => closeKit(platform) }} />
        </Stack>
      </AppShell>
    </AppTheme>
  );
}
