import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { hideSnackbar, useOverlayStore } from '../../store/overlayStore';
import { Text } from './Text';

const DURATIONS_MS = { success: 3000, error: 8000 };

/** Shows the message from `showSnackbar`. Touches pass through it. */
export function Snackbar(): ReactNode {
  const { display } = usePlatform();
  const { colors } = useTheme();
  const message = useOverlayStore((state) => state.snackbar);
  const clearance = useOverlayStore((state) => state.snackbarClearance);

  useEffect(() => {
    if (!message) return;
    Keyboard.dismiss();
    display.playHaptic(message.kind);
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.advice ?? ''}`);
    const timeout = setTimeout(hideSnackbar, DURATIONS_MS[message.kind]);
    return () => clearTimeout(timeout);
  }, [display, message]);

  if (!message) return null;
  const Icon = message.kind === 'success' ? CircleCheck : CircleAlert;
  return (
    <View
      role="alert"
      style={[styles.snackbar, { bottom: clearance + SPACING.gap, backgroundColor: colors.text }]}
    >
      <Icon size={22} color={colors.background} />
      <View style={styles.text}>
        <Text variant="rowTitle" color="background">
          {message.title}
        </Text>
        {message.advice !== undefined && (
          <Text variant="caption" color="background">
            {message.advice}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    padding: SPACING.card,
    borderRadius: RADII.control,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
