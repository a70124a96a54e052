import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useBottomInset } from '../../hooks/useLayout';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

// The library's own backdrop, background and handle announce themselves as controls. These are
// decorative, and the close button serves screen readers.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

interface SheetProps {
  title: string;
  titleVariant?: 'heading' | 'title';
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  titleVariant = 'heading',
  onClose,
  children,
}: SheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <ModalLayer accessibilityLabel={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={height - top - SPACING.section}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: bottomInset }]}>
            <View style={styles.header}>
              <Text role="heading" variant={titleVariant} style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                hasBackground={false}
                accessibilityLabel="Close"
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: 2,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.small },
  title: { flex: 1 },
});
