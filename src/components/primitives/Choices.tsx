import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsLargeText } from '../../hooks/useLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: getTint(colors, 'primary'),
    borderColor: colors.primary,
  };
  const idleStyle = { backgroundColor: colors.neutralFill, borderColor: colors.neutralFill };
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.chips}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected ? [styles.selectedChip, selectedStyle] : idleStyle]}
          >
            {isSelected && <Check size={14} strokeWidth={2.5} color={colors.primary} />}
            <Text variant="label" color={isSelected ? 'primary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Falls back to chips, which wrap, when the text is large. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (isLargeText) return <ChipGroup {...props} />;

  const selectedStyle = { backgroundColor: colors.card, borderColor: colors.fieldBorder };
  return (
    <View
      role="radiogroup"
      aria-label={props.accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.neutralFill }]}
    >
      {props.options.map(({ label, value }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={value === props.value}
          accessibilityLabel={label}
          onPress={() => props.onChange(value)}
          style={[styles.segment, value === props.value && selectedStyle]}
        >
          <Text variant="label" color={value === props.value ? 'text' : 'muted'} isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
  // The tick takes the padding's room, so that choosing a chip does not move the others.
  selectedChip: { paddingHorizontal: 2 },
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.chip,
  },
});
