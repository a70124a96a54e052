import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ListRow } from './ListRow';

export interface CheckboxProps {
  label: string;
  hint: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, hint, isChecked, onChange }: CheckboxProps): ReactNode {
  const { colors } = useTheme();
  const Icon = isChecked ? SquareCheck : Square;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={label}
      subtitle={hint}
      leading={<Icon size={28} color={isChecked ? colors.primary : colors.fieldBorder} />}
      trailing={null}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: SPACING.tiny } });
