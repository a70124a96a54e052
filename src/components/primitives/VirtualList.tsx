import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useLayout';
import { Text } from './Text';

/** FlashList throws on a layout event that arrives after its row has been removed. */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

interface VirtualListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactElement;
  /** Shown between the header and the items. */
  caption?: string;
  footer?: ReactElement | null;
  /** Space below the content, for whatever floats over it. The default clears the home bar. */
  bottomClearance?: number;
}

/** Scrolling content that mounts only the rows near the screen. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  caption,
  footer,
  bottomClearance,
}: VirtualListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <FlashList
      data={items}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={
        <>
          {header}
          {caption !== undefined && (
            <Text variant="caption" color="muted" style={styles.caption}>
              {caption}
            </Text>
          )}
        </>
      }
      ListFooterComponent={footer}
      // Following a row to its new position would scroll the list after each sort or search.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingBottom: bottomClearance ?? bottomInset,
      }}
    />
  );
}

const styles = StyleSheet.create({ caption: { marginBottom: SPACING.gap } });
