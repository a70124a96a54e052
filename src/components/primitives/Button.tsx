import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADII, SIZES, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'danger' | 'neutral' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; label: ColorName }> = {
  primary: { fill: 'primaryFill', label: 'onFill' },
  danger: { fill: 'dangerFill', label: 'onFill' },
  neutral: { fill: 'neutralFill', label: 'text' },
  text: { label: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** Gives a primary button the height of the other variants. */
  isCompact?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: variant === 'primary' && !isCompact ? SIZES.mainButton : SIZES.control },
        fill && { backgroundColor: colors[fill] },
        variant === 'neutral' && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {Icon && !isBusy && <Icon size={20} color={colors[labelColor]} />}
      <Text variant="rowTitle" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={20} color={colors[labelColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
