import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, type ReactNode } from 'react';

import { describeError } from '../../services/describeError';
import { Button } from '../primitives/Button';
import { Screen, ScrollContent } from '../primitives/Screen';
import { EmptyState } from '../primitives/States';
import { AppTheme } from './AppTheme';

/** Replaces the whole app after an unexpected error. Retrying starts from the first screen. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppTheme appearance="system">
      <Screen footer={<Button label="Back to the start" onPress={() => void retry()} />}>
        <ScrollContent>
          <EmptyState icon={LifeBuoy} {...describeError(error)} />
        </ScrollContent>
      </Screen>
    </AppTheme>
  );
}
