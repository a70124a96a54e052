import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';

import type { Vault } from '../../domain/vaults';
import { useAppData } from '../../hooks/useAppData';
import { RestoreButton } from '../backup/RestoreButton';
import { Button } from '../primitives/Button';
import { Screen, ScrollContent } from '../primitives/Screen';
import { EmptyState } from '../primitives/States';
import { OpenKitButtons } from '../recipient/OpenKitButtons';
import { DeleteVaultDialog } from '../vaults/DeleteVaultDialog';
import { VaultSwitcher } from '../vaults/VaultSwitcher';

/** Shown when the keystore has lost a vault's key. Nothing is replaced or deleted unasked. */
export function MissingKeyScreen({ vault }: { vault: Vault }): ReactNode {
  const { vaults } = useAppData();
  const [openModal, setOpenModal] = useState<'switch' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={KeyRound}
          color="warning"
          title="This vault’s key is missing"
          advice={`“${vault.name}” is on this phone, but the key that opens it is not. This can happen after moving to a new phone. Your documents can come back from a backup, or be read in a Family Kit.`}
        />
        <RestoreButton variant="primary" />
        <OpenKitButtons variant="neutral" />
        {vaults.length > 1 && (
          <Button label="Switch vault" variant="neutral" onPress={() => setOpenModal('switch')} />
        )}
        <Button label="Delete this vault" variant="text" onPress={() => setOpenModal('delete')} />
      </ScrollContent>
      {openModal === 'switch' && <VaultSwitcher activeVaultId={vault.id} onClose={closeModal} />}
      {openModal === 'delete' && <DeleteVaultDialog vault={vault} onClose={closeModal} />}
    </Screen>
  );
}
