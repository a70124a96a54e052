import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SwipeToDeleteProps {
  /** The list reuses one view for many rows, and each starts closed. */
  rowId: string;
  accessibilityLabel: string;
  onDelete(): void;
  children(isOpen: boolean): ReactNode;
}

export function SwipeToDelete({
  rowId,
  accessibilityLabel,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const isOpen = openRowId === rowId;
  const wasRecycledOpen = openRowId !== null && !isOpen;

  useEffect(() => {
    if (!wasRecycledOpen) return;
    // reset skips the animation. Only close disables the tap gesture and calls onSwipeableClose.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [wasRecycledOpen]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  const renderAction = (): ReactNode => (
    <View style={styles.actionArea}>
      {isOpen && (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={requestDeletion}
          style={[styles.action, { backgroundColor: colors.dangerFill }]}
        >
          <Trash size={20} color={colors.onFill} />
          <Text variant="label" color="onFill">
            Delete
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setOpenRowId(rowId)}
      onSwipeableClose={() => setOpenRowId(null)}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actionArea: { width: 96 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
});
