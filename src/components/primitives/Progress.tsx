import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.stack}
    >
      <View style={styles.row}>
        <Text variant="rowTitle" style={styles.label}>
          {label}
        </Text>
        <Text variant="monoCaption" color="muted">{`${percent}%`}</Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.neutralFill }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primaryFill }]} />
      </View>
    </View>
  );
}

interface StepHeadingProps {
  stepIndex: number;
  stepCount: number;
  stepName: string;
  title: string;
  description?: string;
}

export function StepHeading({
  stepIndex,
  stepCount,
  stepName,
  title,
  description,
}: StepHeadingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      <View style={[styles.row, styles.segments]}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.primaryFill : colors.border },
            ]}
          />
        ))}
      </View>
      <Text
        variant="monoCaption"
        color="muted"
      >{`Step ${stepIndex + 1} of ${stepCount} · ${stepName}`}</Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {description !== undefined && <Text color="muted">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  label: { flex: 1 },
  bar: { height: 8, borderRadius: 4 },
  segments: { marginVertical: SPACING.tiny },
  segment: { flex: 1, height: 3, borderRadius: 2 },
});
