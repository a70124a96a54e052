import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import VaultIcon from 'lucide-react-native/icons/vault';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/primitives/Card';
import { StackHeader } from '../../components/primitives/Headers';
import { IconBox } from '../../components/primitives/IconBox';
import { ListRow } from '../../components/primitives/ListRow';
import { ActionSheet } from '../../components/primitives/MenuSheets';
import { BottomActions, Screen, ScrollContent } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { DeleteVaultDialog } from '../../components/vaults/DeleteVaultDialog';
import { NewVaultButton, NewVaultDialog } from '../../components/vaults/NewVault';
import { VaultNameDialog } from '../../components/vaults/VaultNameDialog';
import { usePlatform } from '../../contexts/PlatformContext';
import { useVault } from '../../contexts/VaultContext';
import type { Vault } from '../../domain/vaults';
import { useAppData, useSwitchVault } from '../../hooks/useAppData';
import { renameVault } from '../../services/vaults/manageVaults';
import { formatTimestamp } from '../../utils/format';

function VaultRow({ vault }: { vault: Vault }): ReactNode {
  const platform = usePlatform();
  const isActive = useVault().id === vault.id;
  const switchVault = useSwitchVault();
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const actions = [
    {
      label: 'Switch to this vault',
      icon: VaultIcon,
      isHidden: isActive,
      onPress: () => switchVault(vault.id),
    },
    { label: 'Rename', icon: Pencil, onPress: () => setOpenModal('rename') },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenModal('delete') },
  ];
  return (
    <>
      <ListRow
        title={vault.name}
        subtitle={isActive ? 'Open now' : `Created ${formatTimestamp(vault.createdAt)}`}
        leading={<IconBox icon={VaultIcon} color={isActive ? 'primary' : 'muted'} />}
        onPress={() => setOpenModal('menu')}
      />
      {openModal === 'menu' && (
        <ActionSheet title={vault.name} actions={actions} onClose={closeModal} />
      )}
      {openModal === 'rename' && (
        <VaultNameDialog
          title="Rename vault"
          confirmLabel="Save name"
          initialName={vault.name}
          onSave={(form) => renameVault(platform, vault.id, form)}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && <DeleteVaultDialog vault={vault} onClose={closeModal} />}
    </>
  );
}

export default function VaultsScreen(): ReactNode {
  const { vaults } = useAppData();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen header={<StackHeader title="Vaults" />}>
      <ScrollContent>
        <Text color="muted">Each vault has its own documents, messages and Family Kit.</Text>
        <RowGroup>
          {vaults.map((vault) => (
            <VaultRow key={vault.id} vault={vault} />
          ))}
        </RowGroup>
        <BottomActions>
          <NewVaultButton onPress={() => setIsCreating(true)} />
        </BottomActions>
      </ScrollContent>
      {isCreating && <NewVaultDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
