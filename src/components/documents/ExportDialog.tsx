import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import type { ExportAccess, ExportFile } from '../../services/export/exportFiles';
import { saveFile } from '../../services/export/saveFile';
import { shareFile } from '../../services/export/shareFile';
import { formatByteSize } from '../../utils/format';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';

interface ExportDialogProps extends ExportAccess {
  file: ExportFile;
  onClose(): void;
}

export function ExportDialog({ file, isProtected, onClose }: ExportDialogProps): ReactNode {
  const platform = usePlatform();
  const sharing = useAction(() => shareFile(platform, file, { isProtected }), {
    onSuccess: onClose,
  });
  const saving = useAction(() => saveFile(platform, file, { isProtected }), {
    successMessage: 'Copy saved',
    onSuccess: onClose,
  });
  return (
    <Dialog
      icon={Share}
      title="Export an unlocked copy?"
      message={`“${file.name}” (${formatByteSize(file.sizeBytes)}) will not be encrypted. Anyone who gets it can read it.`}
      onClose={onClose}
    >
      <Button
        label="Share"
        icon={Share}
        isCompact
        isBusy={sharing.isRunning}
        isDisabled={saving.isRunning}
        onPress={sharing.run}
      />
      <Button
        label="Save to a folder"
        icon={FolderDown}
        variant="neutral"
        isBusy={saving.isRunning}
        isDisabled={sharing.isRunning}
        onPress={saving.run}
      />
      <Button
        label="Cancel"
        variant="text"
        isDisabled={sharing.isRunning || saving.isRunning}
        onPress={onClose}
      />
    </Dialog>
  );
}
