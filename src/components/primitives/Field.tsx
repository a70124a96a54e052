import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  children: ReactNode;
}

export function Field({ label, error, hint, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.error}>
      <CircleAlert size={16} color={colors.danger} />
      <Text variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
