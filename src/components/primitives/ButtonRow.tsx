import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTextRelativeWidth } from '../../hooks/useLayout';

const MIN_EQUAL_CELLS_WIDTH = 380;

/** Gives its children equal widths where there is room, and otherwise their own, wrapping. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const cellStyle =
    useTextRelativeWidth() < MIN_EQUAL_CELLS_WIDTH ? styles.fittedCell : styles.equalCell;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  equalCell: { flex: 1 },
  fittedCell: { flexGrow: 1, maxWidth: '100%' },
});
