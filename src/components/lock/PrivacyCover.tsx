import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppData } from '../../hooks/useAppData';
import { watchAutoLock } from '../../services/lock/autoLock';
import { showSnackbar } from '../../store/overlayStore';
import { Logo } from '../primitives/Logo';

/** Hides the app whenever it is not in front, and locks it after a long absence. */
export function PrivacyCover(): ReactNode {
  const platform = usePlatform();
  const { colors } = useTheme();
  const { autoLockSeconds } = useAppData().settings;
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    platform.display.blockCapture().catch(() =>
      showSnackbar({
        kind: 'error',
        title: 'Screenshots aren’t blocked',
        advice: 'Close and reopen Hearthfile to block them again.',
      }),
    );
  }, [platform]);

  useEffect(() => {
    // The auto-lock subscribes first, so the app is locked before the cover lifts.
    const stopAutoLock = watchAutoLock(platform, autoLockSeconds);
    const unsubscribe = platform.lifecycle.subscribe((state) => setIsCovered(state !== 'active'));
    return () => {
      stopAutoLock();
      unsubscribe();
    };
  }, [autoLockSeconds, platform]);

  if (!isCovered) return null;
  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
    >
      <Logo size={88} />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
