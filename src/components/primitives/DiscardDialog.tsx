import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { DiscardPrompt } from '../../hooks/useDraftForm';
import { ConfirmDialog } from './Dialog';

export function DiscardDialog({ prompt }: { prompt: DiscardPrompt }): ReactNode {
  return (
    <ConfirmDialog
      icon={TriangleAlert}
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={prompt.discardChanges}
      onClose={prompt.keepEditing}
    />
  );
}
