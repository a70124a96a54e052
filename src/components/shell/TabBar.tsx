import type { BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useBottomInset } from '../../hooks/useLayout';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const TABS = [
  { routeName: 'index', label: 'Vault', icon: House },
  { routeName: 'messages', label: 'Messages', icon: Mail },
  { routeName: 'family-kit', label: 'Family Kit', icon: KeyRound },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

/** Four labels fit a narrow phone only up to this scale. iOS enlarges one on a long press. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const bottom = useBottomInset();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
          boxShadow: `0 8px 16px ${colors.shadow}`,
        },
      ]}
    >
      {TABS.map(({ routeName, label, icon: Icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'onFill' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isSelected && { backgroundColor: colors.primaryFill }]}
          >
            <Icon size={22} color={colors[color]} />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADII.capsule,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.capsule,
  },
});
