import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { Card } from './Card';
import { IconBox } from './IconBox';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface DialogProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message?: string;
  onClose(): void;
  /** Fields and buttons. A field keeps its text in a child component, inside the portal. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  icon,
  iconColor,
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer accessibilityLabel={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: top + SPACING.gutter, paddingBottom: bottom + SPACING.gutter },
          ]}
        >
          <Card style={styles.card}>
            <View style={styles.icon}>
              <IconBox icon={icon} color={iconColor} />
            </View>
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            {message !== undefined && (
              <Text color="muted" isCentered>
                {message}
              </Text>
            )}
            <View style={styles.controls}>{children}</View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children' | 'iconColor'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const color = isDestructive ? 'danger' : 'primary';
  return (
    <Dialog iconColor={color} {...dialogProps}>
      <Button label={confirmLabel} variant={color} isCompact isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="neutral" onPress={dialogProps.onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.small,
    padding: 20,
    borderRadius: RADII.sheet,
  },
  icon: { alignItems: 'center', marginBottom: SPACING.tiny },
  controls: { gap: SPACING.small, marginTop: SPACING.small },
});
