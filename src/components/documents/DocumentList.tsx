import { useState, type ReactElement, type ReactNode } from 'react';

import type { DocumentSummary } from '../../domain/documents';
import { useAppData } from '../../hooks/useAppData';
import { RowGroupCell } from '../primitives/Card';
import { VirtualList } from '../primitives/VirtualList';
import { DeleteDocumentDialog } from './DeleteDocumentDialog';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  documents: readonly DocumentSummary[];
  /** Shown above the rows. */
  caption: string;
  showsCategory?: boolean;
  footer?: ReactElement;
  bottomClearance?: number;
}

export function DocumentList({
  documents,
  showsCategory = false,
  ...listProps
}: DocumentListProps): ReactNode {
  const { today } = useAppData();
  const [documentToDelete, setDocumentToDelete] = useState<DocumentSummary | null>(null);
  const closeDialog = (): void => setDocumentToDelete(null);
  return (
    <>
      <VirtualList
        {...listProps}
        items={documents}
        renderItem={(summary, index) => (
          <RowGroupCell isFirst={index === 0} isLast={index === documents.length - 1}>
            <DocumentRow
              summary={summary}
              today={today}
              showsCategory={showsCategory}
              onDelete={() => setDocumentToDelete(summary)}
            />
          </RowGroupCell>
        )}
      />
      {documentToDelete && (
        <DeleteDocumentDialog
          summary={documentToDelete}
          onDeleted={closeDialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
