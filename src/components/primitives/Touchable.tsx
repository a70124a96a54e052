import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, SIZES } from '../../constants/layout';
import { setRecentTap } from '../../store/overlayStore';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  /** Lets each tap of a quick series count. Otherwise a double tap counts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a labelled, thumb-sized target that shows that it is pressed. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  isRepeatable = false,
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    // A press from a keyboard or a screen reader has no position.
    const { pageX, pageY } = event.nativeEvent;
    if (!isRepeatable && pageX > 0) setRecentTap({ pageX, pageY });
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      onPress={handlePress}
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
