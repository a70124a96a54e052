import FileLock from 'lucide-react-native/icons/file-lock';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { Text } from '../primitives/Text';

export function KitIntroduction(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.parts}>
        <View style={styles.part}>
          <IconBox icon={FileLock} size="large" />
          <Text variant="label" isCentered>
            The file
          </Text>
        </View>
        <Plus size={22} color={colors.muted} style={styles.plus} />
        <View style={styles.part}>
          <IconBox icon={QrCode} color="success" size="large" />
          <Text variant="label" isCentered>
            The card
          </Text>
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        Together they open your vault
      </Text>
      <Text color="muted" isCentered>
        Keep the file where family can reach it. Give the card to someone you trust.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny, paddingVertical: 20 },
  parts: { flexDirection: 'row', justifyContent: 'space-evenly', marginBottom: SPACING.gap },
  part: { flexShrink: 1, alignItems: 'center', gap: 6 },
  plus: { marginTop: 33 },
});
