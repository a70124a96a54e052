import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useVault } from '../../contexts/VaultContext';
import type { DocumentSummary } from '../../domain/documents';
import { useAction } from '../../hooks/useAction';
import { deleteDocument } from '../../services/documents/editDocuments';
import { ConfirmDialog } from '../primitives/Dialog';

interface DeleteDocumentDialogProps {
  summary: DocumentSummary;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteDocumentDialog({
  summary,
  onDeleted,
  onClose,
}: DeleteDocumentDialogProps): ReactNode {
  const platform = usePlatform();
  const vault = useVault();
  const deletion = useAction(() => deleteDocument(platform, vault.id, summary.id), {
    successMessage: 'Document deleted',
    onSuccess: onDeleted,
  });
  return (
    <ConfirmDialog
      icon={Trash}
      title={`Delete “${summary.title}”?`}
      message="It will be removed from your vault for good."
      confirmLabel="Delete document"
      isDestructive
      isBusy={deletion.isRunning}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
