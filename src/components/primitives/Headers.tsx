import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Goes back, or to the first screen when a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

interface StackHeaderProps {
  title: string;
  onBack?(): void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  onBack = navigateBack,
  children,
}: StackHeaderProps): ReactNode {
  return (
    <HeaderBar>
      <IconButton icon={ChevronLeft} color="primary" accessibilityLabel="Back" onPress={onBack} />
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

export function TabHeader({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <HeaderBar>
      <View style={styles.title}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.control,
    marginTop: SPACING.tiny,
    marginBottom: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  title: { flex: 1, minWidth: 0 },
});
