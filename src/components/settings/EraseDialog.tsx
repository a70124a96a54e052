import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { eraseEverything } from '../../services/vaults/manageVaults';
import { Dialog } from '../primitives/Dialog';
import { TypedConfirmation } from '../vaults/TypedConfirmation';

export function EraseDialog({ onClose }: { onClose(): void }): ReactNode {
  const platform = usePlatform();
  const erasure = useAction(() => eraseEverything(platform), {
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
      <TypedConfirmation
        confirmLabel="Erase everything"
        isBusy={erasure.isRunning}
        onConfirm={erasure.run}
        onCancel={onClose}
      />
    </Dialog>
  );
}
