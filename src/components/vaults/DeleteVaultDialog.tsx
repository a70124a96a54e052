import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import type { Vault } from '../../domain/vaults';
import { useAction } from '../../hooks/useAction';
import { deleteVault } from '../../services/vaults/manageVaults';
import { DeleteBackupCheckbox } from '../backup/DeleteBackupCheckbox';
import { Dialog } from '../primitives/Dialog';
import { TypedConfirmation } from './TypedConfirmation';

interface DeleteVaultDialogProps {
  vault: Vault;
  onClose(): void;
}

export function DeleteVaultDialog({ vault, onClose }: DeleteVaultDialogProps): ReactNode {
  const platform = usePlatform();
  const [includesBackup, setIncludesBackup] = useState(false);
  const deletion = useAction(() => deleteVault(platform, vault, { includesBackup }), {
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
      <DeleteBackupCheckbox
        label="Also delete its backup"
        isChecked={includesBackup}
        onChange={setIncludesBackup}
      />
      <TypedConfirmation
        confirmLabel="Delete vault"
        isBusy={deletion.isRunning}
        onConfirm={deletion.run}
        onCancel={onClose}
      />
    </Dialog>
  );
}
