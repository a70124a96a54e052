// The app invalidates every query when it returns to the foreground, so these follow changes that
// the user makes in the phone's settings.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import type { PermissionName, UnlockMethod } from '../platform/device';

/** Undefined while loading. */
export function useUnlockMethod(): UnlockMethod | undefined {
  const { authenticator } = usePlatform();
  return useQuery({ queryKey: ['unlockMethod'], queryFn: () => authenticator.getUnlockMethod() })
    .data;
}

/** Undefined while loading. */
export function useIsPermissionGranted(name: PermissionName): boolean | undefined {
  const { permissions } = usePlatform();
  return useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.isGranted(name),
    staleTime: 0,
  }).data;
}

/** Undefined while loading. */
export function useIsOnline(): boolean | undefined {
  const { network } = usePlatform();
  return useQuery({ queryKey: ['isOnline'], queryFn: () => network.isOnline(), gcTime: 0 }).data;
}

export function useKeepAwake(isActive: boolean): void {
  const { display } = usePlatform();
  useEffect(() => (isActive ? display.keepAwake() : undefined), [display, isActive]);
}
