import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from '../primitives/Text';

interface ViewerNoticeProps {
  icon?: LucideIcon;
  title: string;
  description?: string;
  children?: ReactNode;
}

/** A card above the pages. It scrolls in a short area, and touches around it reach the pages. */
export function ViewerNotice({
  icon: Icon = CircleAlert,
  title,
  description,
  children,
}: ViewerNoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            <Icon size={20} color={colors.muted} />
            <Text variant="rowTitle" role="heading" aria-live="polite" style={styles.title}>
              {title}
            </Text>
          </View>
          {description !== undefined && <Text color="muted">{description}</Text>}
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.section,
    paddingBottom: SPACING.small,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  content: { gap: SPACING.gap, padding: SPACING.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
