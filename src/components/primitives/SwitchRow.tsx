import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

/** The whole row is the switch, because the system's own is smaller than a touch target. */
export function SwitchRow({ isOn, ...rowProps }: ListRowProps & { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        isOn && styles.on,
        { backgroundColor: isOn ? colors.primaryFill : colors.fieldBorder },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
    </View>
  );
  return <ListRow {...rowProps} role="switch" aria-checked={isOn} trailing={track} />;
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.capsule },
  on: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADII.capsule },
});
