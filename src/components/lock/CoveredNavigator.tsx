import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CoveredNavigatorProps {
  /** The screen to show instead of the navigator, if any. */
  cover: ReactNode;
  children: ReactNode;
}

/**
 * Keeps a navigator mounted under the lock screen, so that unlocking returns to the same route.
 * The navigator's `screenLayout` unmounts the screens themselves.
 */
export function CoveredNavigator({ cover, children }: CoveredNavigatorProps): ReactNode {
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={Boolean(cover)} style={styles.fill}>
        {children}
      </View>
      {cover ? <View style={StyleSheet.absoluteFill}>{cover}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
