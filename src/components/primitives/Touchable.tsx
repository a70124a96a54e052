import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, SIZES } from '../../constants/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a labelled, thumb-sized target that shows that it is pressed. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [
        { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
