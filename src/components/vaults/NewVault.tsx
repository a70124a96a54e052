import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { MAX_VAULT_COUNT } from '../../domain/plans';
import { useAppData } from '../../hooks/useAppData';
import { usePlanGate } from '../../hooks/usePlanGate';
import { createVault } from '../../services/vaults/manageVaults';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { VaultNameDialog } from './VaultNameDialog';

/** Calls `onPress` only when the plan and the vault limit allow another vault. */
export function NewVaultButton({ onPress }: { onPress(): void }): ReactNode {
  const { vaults } = useAppData();
  const handlePress = usePlanGate('vaults', onPress);
  if (vaults.length >= MAX_VAULT_COUNT) {
    return (
      <Text
        variant="caption"
        color="muted"
        isCentered
      >{`You have all ${MAX_VAULT_COUNT} vaults. Delete one to make room for another.`}</Text>
    );
  }
  return <Button label="New vault" icon={Plus} variant="neutral" onPress={handlePress} />;
}

export function NewVaultDialog({ onClose }: { onClose(): void }): ReactNode {
  const platform = usePlatform();
  return (
    <VaultNameDialog
      title="New vault"
      confirmLabel="Create vault"
      initialName=""
      onSave={(form) => createVault(platform, form)}
      onClose={onClose}
    />
  );
}
