import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

/** The height that scrolling content must leave free for the button. */
export const ADD_BUTTON_CLEARANCE = SIZES.mainButton + SPACING.gap;

interface AddButtonProps {
  accessibilityLabel: string;
  /** Distance from the bottom of the screen. */
  bottom: number;
  onPress(): void;
}

export function AddButton({ accessibilityLabel, bottom, onPress }: AddButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[
        styles.button,
        { bottom, backgroundColor: colors.primaryFill, boxShadow: `0 8px 20px ${colors.shadow}` },
      ]}
    >
      <Plus size={26} color={colors.onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    width: SIZES.mainButton,
    height: SIZES.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
});
