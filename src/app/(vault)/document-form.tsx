import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentEditor } from '../../components/documentForm/DocumentEditor';
import { StackHeader } from '../../components/primitives/Headers';
import { Screen } from '../../components/primitives/Screen';
import { QueryFallback } from '../../components/primitives/States';
import { isCategoryId } from '../../domain/categories';
import { useVaultSnapshot } from '../../hooks/useVaultQueries';
import { openDocumentDraft, openNewDocumentDraft } from '../../services/documents/editDocuments';

export default function DocumentFormScreen(): ReactNode {
  const { documentId, category } = useLocalSearchParams<{
    documentId?: string;
    category?: string;
  }>();
  const query = useVaultSnapshot(['documentDraft', documentId], (platform, vault) =>
    documentId === undefined
      ? openNewDocumentDraft(platform, vault, isCategoryId(category) ? category : null)
      : openDocumentDraft(platform, vault, documentId),
  );
  const header = (
    <StackHeader title={documentId === undefined ? 'Add document' : 'Edit document'} />
  );
  if (query.data) return <DocumentEditor key={query.data.id} header={header} draft={query.data} />;
  return (
    <Screen header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
