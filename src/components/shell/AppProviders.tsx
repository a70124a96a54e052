import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PlatformContext } from '../../contexts/PlatformContext';
import { createQueryClient } from '../../hooks/queryClient';
import type { Platform } from '../../platform';

interface AppProvidersProps {
  platform: Platform;
  children: ReactNode;
}

export function AppProviders({ platform, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </PlatformContext>
  );
}
