import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppData } from '../../hooks/useAppData';
import type { CalendarDate } from '../../utils/dates';
import { formatLongDate } from '../../utils/format';
import { Field } from '../primitives/Field';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ExpiryDateFieldProps {
  value: CalendarDate | null;
  error: string | undefined;
  onChange(value: CalendarDate | null): void;
}

export function ExpiryDateField({ value, error, onChange }: ExpiryDateFieldProps): ReactNode {
  const { DatePicker } = usePlatform().views;
  const { colors, colorScheme } = useTheme();
  const { today } = useAppData();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value === null ? 'No expiry' : formatLongDate(value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <Field label="Expiry date" error={error}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: isOpen ? colors.primary : colors.fieldBorder,
          },
        ]}
      >
        <Touchable
          accessibilityLabel={`Expiry date, ${valueText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.value}
        >
          <Calendar size={20} color={colors.muted} />
          <Text color={value === null ? 'muted' : 'text'} style={styles.text}>
            {valueText}
          </Text>
        </Touchable>
        {value !== null && (
          <IconButton
            icon={X}
            hasBackground={false}
            accessibilityLabel="Remove expiry date"
            onPress={clearDate}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          value={value ?? today}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    minHeight: SIZES.control,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.gap,
  },
  text: { flex: 1 },
});
