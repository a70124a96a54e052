import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, type ColorName } from '../../constants/colors';
import { RADII, SIZES } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const DIMENSIONS = {
  small: { side: 32, glyphSize: 17, borderRadius: RADII.chip },
  medium: { side: SIZES.touchTarget, glyphSize: 22, borderRadius: RADII.control },
  large: { side: 88, glyphSize: 44, borderRadius: 22 },
};

interface IconBoxProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof DIMENSIONS;
}

/** A decorative icon on a tint of its own colour. */
export function IconBox({
  icon: Icon,
  color = 'primary',
  size = 'medium',
}: IconBoxProps): ReactNode {
  const { colors } = useTheme();
  const { side, glyphSize, borderRadius } = DIMENSIONS[size];
  return (
    <View
      aria-hidden
      style={[
        styles.box,
        { width: side, height: side, borderRadius, backgroundColor: getTint(colors, color) },
      ]}
    >
      <Icon size={glyphSize} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
