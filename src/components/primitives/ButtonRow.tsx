import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useLayout';

/** Gives its children equal widths, or stacks them when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.small },
  cell: { flex: 1 },
});
