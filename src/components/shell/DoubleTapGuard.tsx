import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/layout';
import { setRecentTap, useOverlayStore } from '../../store/overlayStore';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers the position of the latest tap for a moment. The second half of a double tap would
 * otherwise press whatever has appeared there, such as "Save" under a sheet's "Remove".
 */
export function DoubleTapGuard(): ReactNode {
  const tap = useOverlayStore((state) => state.recentTap);
  const layerRef = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  useEffect(() => {
    if (!tap) return;
    const timeout = setTimeout(() => setRecentTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [tap]);

  function measureOrigin(): void {
    layerRef.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y }));
  }

  return (
    <View ref={layerRef} onLayout={measureOrigin} style={[StyleSheet.absoluteFill, styles.layer]}>
      {tap && (
        <View
          collapsable={false}
          style={[styles.guard, { left: tap.pageX - origin.x, top: tap.pageY - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  guard: {
    position: 'absolute',
    width: SIZES.mainButton,
    height: SIZES.mainButton,
    margin: -SIZES.mainButton / 2,
  },
});
