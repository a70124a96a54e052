import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { useKeepKit } from '../../hooks/useKeepKit';
import type { OpenedKit } from '../../kit/openKit';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';

interface CloseKitDialogProps {
  kit: OpenedKit;
  onConfirm(): void;
  onCancel(): void;
}

export function CloseKitDialog({ kit, onConfirm, onCancel }: CloseKitDialogProps): ReactNode {
  const { keeping } = useKeepKit(kit, onConfirm);
  return (
    <Dialog
      icon={Archive}
      title="Keep this kit for later?"
      message="If you keep it, this phone’s lock will open it. If not, nothing stays here, and you’ll need the card and the file next time."
      onClose={onCancel}
    >
      <Button
        label="Keep on this device"
        isCompact
        isBusy={keeping.isRunning}
        onPress={keeping.run}
      />
      <Button
        label="Close without keeping"
        variant="neutral"
        isDisabled={keeping.isRunning}
        onPress={onConfirm}
      />
      <Button label="Carry on reading" variant="text" onPress={onCancel} />
    </Dialog>
  );
}
