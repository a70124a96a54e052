import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface PageCounterProps {
  pageIndex: number;
  pageCount: number;
  onChange(pageIndex: number): void;
}

export function PageCounter({ pageIndex, pageCount, onChange }: PageCounterProps): ReactNode {
  const { colors } = useTheme();
  const hasControls = pageCount > 1;
  return (
    <View style={[styles.pill, { backgroundColor: colors.overlayFill }]}>
      {hasControls && (
        <Touchable
          isRepeatable
          accessibilityLabel="Previous page"
          disabled={pageIndex === 0}
          onPress={() => onChange(pageIndex - 1)}
          style={styles.control}
        >
          <ChevronUp size={20} color={colors.onFill} />
        </Touchable>
      )}
      <Text variant="label" color="onFill" aria-live="polite" style={!hasControls && styles.padded}>
        {`${pageIndex + 1} of ${pageCount}`}
      </Text>
      {hasControls && (
        <Touchable
          isRepeatable
          accessibilityLabel="Next page"
          disabled={pageIndex === pageCount - 1}
          onPress={() => onChange(pageIndex + 1)}
          style={styles.control}
        >
          <ChevronDown size={20} color={colors.onFill} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    marginBottom: SPACING.gap,
    borderRadius: RADII.capsule,
  },
  control: { alignItems: 'center', justifyContent: 'center' },
  padded: { paddingHorizontal: SPACING.card, paddingVertical: 6 },
});
