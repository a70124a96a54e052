import { AppState } from 'react-native';

import type { Lifecycle } from '../platform/device';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};

/** Resolves at once, unless the app is in the background. It then resolves when the app is active. */
export async function waitUntilForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}
