import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../contexts/ThemeContext';
import { IconBox } from './IconBox';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  hasBackground?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = 'muted',
  hasBackground = true,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      {hasBackground ? (
        <IconBox icon={Icon} color={color} />
      ) : (
        <Icon size={22} color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
