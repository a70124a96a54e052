import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { deleteBackup, disableBackup } from '../../services/backup/manageBackup';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';
import { TypedConfirmation } from '../vaults/TypedConfirmation';
import { DeleteBackupCheckbox } from './DeleteBackupCheckbox';

export function TurnOffBackupDialog({ onClose }: { onClose(): void }): ReactNode {
  const platform = usePlatform();
  const [includesBackup, setIncludesBackup] = useState(false);
  const turningOff = useAction(
    () => (includesBackup ? deleteBackup(platform) : disableBackup(platform)),
    {
      successMessage: includesBackup ? 'Backup deleted' : 'Backup is off',
      onSuccess: onClose,
    },
  );
  return (
    <Dialog
      icon={CloudOff}
      title="Turn off backup?"
      message="Changes from now on will be kept only on this phone."
      onClose={onClose}
    >
      <DeleteBackupCheckbox
        label="Also delete the backup"
        isChecked={includesBackup}
        onChange={setIncludesBackup}
      />
      <Button
        label={includesBackup ? 'Turn off and delete' : 'Turn off'}
        variant={includesBackup ? 'danger' : 'primary'}
        isCompact
        isBusy={turningOff.isRunning}
        onPress={turningOff.run}
      />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}

export function DeleteBackupDialog({ onClose }: { onClose(): void }): ReactNode {
  const platform = usePlatform();
  const deletion = useAction(() => deleteBackup(platform), {
    successMessage: 'Backup deleted',
    onSuccess: onClose,
  });
  return (
    <Dialog
      icon={Trash}
      iconColor="danger"
      title="Delete the backup?"
      message="Every vault backed up with your store account, from any phone, will be removed from our server for good, and backup will be turned off. The vaults on this phone stay."
      onClose={onClose}
    >
      <TypedConfirmation
        confirmLabel="Delete for good"
        isBusy={deletion.isRunning}
        onConfirm={deletion.run}
        onCancel={onClose}
      />
    </Dialog>
  );
}
