import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../primitives/Text';

const BENEFITS = [
  'Unlimited documents',
  'A Family Kit and printed key card',
  'Personal messages for loved ones',
  'Up to five vaults',
];

export function BenefitList(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Check size={20} strokeWidth={2.5} color={colors.success} />
          <Text style={styles.text}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
