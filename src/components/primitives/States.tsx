import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { describeError } from '../../services/describeError';
import { Button } from './Button';
import { IconBox } from './IconBox';
import { ScrollContent } from './Screen';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  advice: string;
  /** Buttons or cards below the text. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, advice, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.centered}>
      <View style={styles.icon}>
        <IconBox icon={icon} color={color} size="large" />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered style={styles.advice}>
        {advice}
      </Text>
      {children}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.centered}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

/** Stands in for the content of a query that has no data: it is loading, or it has failed. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  if (!query.isError) return <LoadingState />;
  return (
    <ScrollContent>
      <EmptyState icon={TriangleAlert} color="warning" {...describeError(query.error)}>
        <Button label="Try again" variant="neutral" onPress={() => void query.refetch()} />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  icon: { alignItems: 'center' },
  advice: { marginBottom: SPACING.gap },
});
