import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../constants/layout';
import { MAX_FONT_SCALE } from '../constants/typography';
import { useOverlayStore } from '../store/overlayStore';

const MIN_SIDE_BY_SIDE_WIDTH = 300;

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** The screen's width relative to its text: 390 points at 200% hold as much as 195. */
export function useTextRelativeWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True when text that normally sits side by side must be stacked. */
export function useIsLargeText(): boolean {
  return useTextRelativeWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}

/** The distance from the bottom of the screen to the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.tiny, SPACING.gutter);
}

export function useTabBarClearance(): number {
  return useBottomInset() + SIZES.tabBar + SPACING.gap;
}

/** Keeps the snackbar `clearance` points above the bottom edge while this screen has focus. */
export function useSnackbarClearance(clearance: number): void {
  useFocusEffect(
    useCallback(() => useOverlayStore.setState({ snackbarClearance: clearance }), [clearance]),
  );
}
