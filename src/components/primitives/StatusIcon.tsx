import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

const ICON_SIZE = 28;

/** The mark of a checklist step. The row's label states the status for screen readers. */
export function StatusIcon({ status }: { status: 'waiting' | 'running' | 'done' }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: ICON_SIZE, height: ICON_SIZE, justifyContent: 'center' }}>
      {status === 'waiting' && <Circle size={ICON_SIZE} color={colors.fieldBorder} />}
      {status === 'running' && <ActivityIndicator color={colors.primary} />}
      {status === 'done' && <CircleCheck size={ICON_SIZE} color={colors.success} />}
    </View>
  );
}
