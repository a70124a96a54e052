import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RowGroup } from './Card';
import type { ChoiceProps } from './Choices';
import { IconBox } from './IconBox';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export function RadioRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const leading = isSelected ? (
    <CircleDot size={24} color={colors.primary} />
  ) : (
    <Circle size={24} color={colors.fieldBorder} />
  );
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={leading}
      trailing={null}
      {...rowProps}
    />
  );
}

interface OptionSheetProps<Value> extends Omit<ChoiceProps<Value>, 'accessibilityLabel'> {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** Chooses one value, then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      </View>
      {children}
    </Sheet>
  );
}

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isHidden?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly MenuAction[];
  onClose(): void;
}

/** Closes, then runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions
          .filter((action) => !action.isHidden)
          .map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={<IconBox icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
              trailing={null}
              style={styles.action}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: 0, paddingVertical: 6 } });
