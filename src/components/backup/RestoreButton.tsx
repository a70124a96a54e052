import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';

import { Button, type ButtonVariant } from '../primitives/Button';

export function RestoreButton({ variant }: { variant: ButtonVariant }): ReactNode {
  return (
    <Button
      label="Restore from a backup"
      variant={variant}
      icon={variant === 'text' ? undefined : CloudDownload}
      onPress={() => router.navigate('/restore')}
    />
  );
}
