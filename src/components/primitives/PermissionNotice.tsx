import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { useIsPermissionGranted } from '../../hooks/useDevice';
import type { PermissionName } from '../../platform/device';
import { Button } from './Button';
import { Notice } from './Notice';

const TITLES: Record<PermissionName, string> = {
  camera: 'Hearthfile can’t use the camera',
  photos: 'Hearthfile can’t open your photos',
  notifications: 'Notifications are off',
};

interface PermissionNoticeProps {
  permission: PermissionName;
  advice: string;
}

/** Explains a refused permission, and disappears when the user returns having granted it. */
export function PermissionNotice({ permission, advice }: PermissionNoticeProps): ReactNode {
  const { permissions } = usePlatform();
  const openingSettings = useAction(() => permissions.openAppSettings());
  if (useIsPermissionGranted(permission) !== false) return null;
  return (
    <Notice title={TITLES[permission]} advice={advice}>
      <Button label="Open Settings" variant="neutral" onPress={openingSettings.run} />
    </Notice>
  );
}
