import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    >
      {children}
    </View>
  );
}

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.border }} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider inset={SPACING.card} />}
          {row}
        </>
      ))}
    </Card>
  );
}

interface RowGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive cells look like one RowGroup. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactNode {
  return (
    <Card
      style={[styles.rows, styles.cell, !isFirst && styles.openTop, !isLast && styles.openBottom]}
    >
      {!isFirst && <Divider inset={SPACING.card} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderWidth: 1, borderRadius: RADII.card },
  rows: { padding: 0, overflow: 'hidden' },
  // Android resets a removed edge width to NaN, not to borderWidth, and clips the content by it.
  cell: { borderTopWidth: 1, borderBottomWidth: 1 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
