import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useBottomInset, useSnackbarClearance } from '../../hooks/useLayout';

/** Keeps the cursor above a footer that rides on the keyboard. */
const CURSOR_CLEARANCE = 2 * SIZES.mainButton + SPACING.section;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, across the whole screen. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. It alone applies the safe areas. */
export function Screen({ header, footer, backdrop, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarClearance(footer ? footerHeight : bottomInset + SIZES.tabBar);

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: top + SPACING.small },
      ]}
    >
      {backdrop}
      {header}

      <View style={styles.fill}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - SPACING.gap }}>
          <View
            style={[
              styles.footer,
              { paddingBottom: bottomInset },
              !backdrop && { backgroundColor: colors.background },
            ]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScrollContentProps {
  /** Space below the content, for whatever floats over it. The default clears the home bar. */
  bottomClearance?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollContent({ bottomClearance, style, children }: ScrollContentProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CURSOR_CLEARANCE}
      tabIndex={0}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomClearance ?? bottomInset },
        style,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Buttons at the end of ScrollContent: at the bottom when there is room, scrolling when not. */
export function BottomActions({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bottomActions}>{children}</View>;
}

const styles = StyleSheet.create({
  bottomActions: { gap: SPACING.gap, marginTop: 'auto' },
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
