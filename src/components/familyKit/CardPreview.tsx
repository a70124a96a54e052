import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADII, SPACING } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useVault } from '../../contexts/VaultContext';
import type { KitRecord } from '../../domain/kitRecords';
import { formatQrPayload } from '../../kit/card';
import { formatShortKitId, getBuildDate } from '../../kit/identity';
import { formatKeyGroups } from '../../kit/keyText';
import { decryptKitKey } from '../../services/familyKit/kitCard';
import { encodeHex } from '../../utils/bytes';
import { formatDate } from '../../utils/format';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';

export function CardPreview({ kit }: { kit: KitRecord }): ReactNode {
  const { crypto } = usePlatform();
  const { colors } = useTheme();
  const vault = useVault();
  const kitKey = useMemo(() => decryptKitKey(crypto, vault, kit), [crypto, kit, vault]);
  return (
    <Card style={styles.card}>
      <Text variant="heading" isCentered>
        {kit.vaultName}
      </Text>
      <Text
        variant="monoCaption"
        color="muted"
        isCentered
      >{`Kit ${formatShortKitId(kit.id)} · Built ${formatDate(getBuildDate(kit.builtAt))}`}</Text>
      <View
        accessible
        role="img"
        aria-label="The card’s QR code"
        style={[styles.quietZone, { backgroundColor: colors.paper }]}
      >
        <QRCode
          value={formatQrPayload(kit.id, kitKey)}
          ecl="Q"
          size={180}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      <Text variant="monoCaption" isCentered style={styles.key}>
        {formatKeyGroups(encodeHex(kitKey))}
      </Text>
      <Text variant="label" isCentered>
        Install the app, choose Open a Family Kit.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.small },
  quietZone: { padding: SPACING.gutter, borderRadius: RADII.chip },
  key: { maxWidth: 300 },
});
