import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  variant?: 'heading' | 'overline';
}

export function SectionHeading({ title, variant = 'heading' }: SectionHeadingProps): ReactNode {
  return (
    <Text
      role="heading"
      variant={variant}
      color={variant === 'overline' ? 'muted' : 'text'}
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.tiny } });
