import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { useVault } from '../contexts/VaultContext';
import type { ErrorDescription } from '../services/describeError';
import { buildFamilyKit, type BuildProgress } from '../services/familyKit/buildFamilyKit';
import { useAction } from './useAction';
import { useKeepAwake } from './useDevice';

interface KitBuild {
  /** Null until encryption starts. */
  progress: BuildProgress | null;
  failure: ErrorDescription | null;
}

/** Builds a kit while the screen has focus. Leaving the screen or locking the app cancels it. */
export function useKitBuild(): KitBuild {
  const platform = usePlatform();
  const vault = useVault();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState<BuildProgress | null>(null);
  const building = useAction(
    (signal: AbortSignal) => buildFamilyKit(platform, vault, { signal, onProgress: setProgress }),
    {
      successMessage: 'Your kit is built and checked',
      isFailureInline: true,
      onSuccess: () => router.dismissAll(),
    },
  );
  useKeepAwake(building.isRunning);

  const startBuild = building.run;
  useEffect(() => {
    if (!isFocused) return;
    const abortController = new AbortController();
    startBuild(abortController.signal);
    return () => abortController.abort();
  }, [isFocused, startBuild]);

  return { progress, failure: building.failure };
}
