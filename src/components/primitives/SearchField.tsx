import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/layout';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

function SearchFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.frame}>
      <Search size={20} color={colors.muted} />
      {children}
    </Card>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <SearchFrame>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          hasBackground={false}
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </SearchFrame>
  );
}

/** Looks like a SearchField and opens the screen that has one. */
export function SearchButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      <SearchFrame>
        <Text color="muted" numberOfLines={1} style={styles.placeholder}>
          {label}
        </Text>
      </SearchFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.control,
    padding: 0,
    paddingLeft: SPACING.gap,
    borderRadius: RADII.control,
  },
  input: { ...INPUT_TEXT_STYLE, flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, padding: 0 },
  placeholder: { flex: 1 },
});
