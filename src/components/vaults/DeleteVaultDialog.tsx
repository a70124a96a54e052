import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import type { Vault } from '../../domain/vaults';
import { useAction } from '../../hooks/useAction';
import { deleteVault } from '../../services/vaults/manageVaults';
import { Dialog } from '../primitives/Dialog';
import { TypedConfirmation } from './TypedConfirmation';

interface DeleteVaultDialogProps {
  vault: Vault;
  onClose(): void;
}

export function DeleteVaultDialog({ vault, onClose }: DeleteVaultDialogProps): ReactNode {
  const platform = usePlatform();
  const deletion = useAction(() => deleteVault(platform, vault), {
    successMessage: 'Vault deleted',
    onSuccess: onClose,
  });
  return (
    <Dialog
      icon={Trash}
      iconColor="danger"
      title={`Delete “${vault.name}”?`}
      message="Its documents and messages will be removed from this phone for good. A Family Kit that you have already saved will still open."
      onClose={onClose}
    >
      <TypedConfirmation
        confirmLabel="Delete vault"
        isBusy={deletion.isRunning}
        onConfirm={deletion.run}
        onCancel={onClose}
      />
    </Dialog>
  );
}
