import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { registerModal } from '../../store/overlayStore';

interface ModalLayerProps {
  accessibilityLabel: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * Draws above every screen. It is not a native modal, which the app switcher's cover would miss.
 * Its children render at the app's root, where the vault and navigation contexts do not exist.
 */
export function ModalLayer({ accessibilityLabel, onClose, children }: ModalLayerProps): ReactNode {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const unregisterModal = registerModal();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      unregisterModal();
    };
  }, []);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(accessibilityLabel);
  }, [accessibilityLabel]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
