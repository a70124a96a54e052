import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

export function LoadingIndicator(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Opening the page"
      size="large"
      color={colors.primaryFill}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, pointerEvents: 'none' },
});
