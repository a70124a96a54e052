import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/layout';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends Omit<FieldProps, 'children'>, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor: colors.fieldBorder },
          props.multiline && styles.multiline,
          isFocused && [styles.emphasized, { borderColor: colors.primary }],
          error !== undefined && [styles.emphasized, { borderColor: colors.danger }],
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TEXT_STYLE,
    minHeight: SIZES.control,
    padding: SPACING.gap,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  emphasized: { borderWidth: 2, padding: SPACING.gap - 1 },
});
