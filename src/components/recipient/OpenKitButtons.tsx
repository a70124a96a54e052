import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useAppData } from '../../hooks/useAppData';
import { startOpeningKit } from '../../services/recipient/openKitFile';
import { formatCount } from '../../utils/format';
import { Button } from '../primitives/Button';

export function OpenKitButtons({ variant }: { variant: 'neutral' | 'text' }): ReactNode {
  const platform = usePlatform();
  const { keptKits } = useAppData();
  const hasIcons = variant === 'neutral';

  function openScanner(): void {
    startOpeningKit(platform, { kind: 'recipient' });
    router.navigate('/scan');
  }

  return (
    <>
      <Button
        label="Open a Family Kit"
        variant={variant}
        icon={hasIcons ? QrCode : undefined}
        onPress={openScanner}
      />
      {keptKits.length > 0 && (
        <Button
          label={`${formatCount(keptKits.length, 'kit')} kept on this phone`}
          variant={variant}
          icon={hasIcons ? Archive : undefined}
          onPress={() => router.navigate('/kept-kits')}
        />
      )}
    </>
  );
}
