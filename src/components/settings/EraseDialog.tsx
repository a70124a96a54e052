import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { eraseEverything } from '../../services/vaults/manageVaults';
import { DeleteBackupCheckbox } from '../backup/DeleteBackupCheckbox';
import { Dialog } from '../primitives/Dialog';
import { TypedConfirmation } from '../vaults/TypedConfirmation';

export function EraseDialog({ onClose }: { onClose(): void }): ReactNode {
  const platform = usePlatform();
  const [includesBackup, setIncludesBackup] = useState(false);
  const erasure = useAction(() => eraseEverything(platform, { includesBackup }), {
    successMessage: 'Everything has been erased',
  });
  return (
    <Dialog
      icon={Trash}
      iconColor="danger"
      title="Erase everything?"
      message="Every vault, kept kit and setting will be removed from this phone for good. Family Kits that you have saved will still open, and a plan can be restored."
      onClose={onClose}
    >
      <DeleteBackupCheckbox
        label="Also delete the backup"
        isChecked={includesBackup}
        onChange={setIncludesBackup}
      />
      <TypedConfirmation
        confirmLabel="Erase everything"
        isBusy={erasure.isRunning}
        onConfirm={erasure.run}
        onCancel={onClose}
      />
    </Dialog>
  );
}
