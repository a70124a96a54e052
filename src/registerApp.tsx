import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './components/shell/AppProviders';
import type { Platform } from './platform';

const routeContext = require.context('./app');

/** Starts the app on `platform`. The entry point must have installed the global Buffer. */
export function registerApp(platform: Platform): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders platform={platform}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  });
}
