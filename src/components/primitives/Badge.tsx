import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, type ColorName } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  color: ColorName;
}

export function Badge({ label, color }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors, color) }]}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.sheet,
  },
});
