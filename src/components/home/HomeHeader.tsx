import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useVault } from '../../contexts/VaultContext';
import { useIsLargeText } from '../../hooks/useLayout';
import { lockApp } from '../../store/sessionStore';
import { formatCount } from '../../utils/format';
import { HeaderBar } from '../primitives/Headers';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { NewVaultButton, NewVaultDialog } from '../vaults/NewVault';
import { VaultSwitcher } from '../vaults/VaultSwitcher';

export function HomeHeader({ documentCount }: { documentCount: number | undefined }): ReactNode {
  const { colors } = useTheme();
  const vault = useVault();
  const isLargeText = useIsLargeText();
  const [openModal, setOpenModal] = useState<'switch' | 'create' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  return (
    <HeaderBar>
      <Touchable
        accessibilityLabel={`${vault.name}, switch vault`}
        onPress={() => setOpenModal('switch')}
        style={styles.switcher}
      >
        <View style={styles.nameRow}>
          <Text variant="title" numberOfLines={2} style={styles.name}>
            {vault.name}
          </Text>
          <ChevronDown size={22} color={colors.muted} />
        </View>
        <Text variant="caption" color="muted">
          {documentCount
            ? `${formatCount(documentCount, 'document')}${isLargeText ? '' : ', encrypted on this phone'}`
            : 'Encrypted on this phone'}
        </Text>
      </Touchable>
      <IconButton icon={Lock} accessibilityLabel="Lock vault" onPress={() => lockApp('button')} />
      {openModal === 'switch' && (
        <VaultSwitcher activeVaultId={vault.id} onClose={closeModal}>
          <NewVaultButton onPress={() => setOpenModal('create')} />
        </VaultSwitcher>
      )}
      {openModal === 'create' && <NewVaultDialog onClose={closeModal} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  switcher: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  name: { flexShrink: 1 },
});
