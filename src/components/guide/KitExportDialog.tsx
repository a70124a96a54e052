import type { ReactNode } from 'react';

import type { ExportFile } from '../../services/export/exportFiles';
import { useOpenedKitStore } from '../../store/openedKitStore';
import { ExportDialog } from '../documents/ExportDialog';

export function KitExportDialog(props: { file: ExportFile; onClose(): void }): ReactNode {
  const isProtected = useOpenedKitStore((state) => state.origin.kind !== 'recipient');
  return <ExportDialog {...props} isProtected={isProtected} />;
}
