import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DeleteDocumentDialog } from '../../../components/documents/DeleteDocumentDialog';
import { DocumentDetails } from '../../../components/documents/DocumentDetails';
import { ExportDialog } from '../../../components/documents/ExportDialog';
import { FreshnessBadge } from '../../../components/documents/FreshnessBadge';
import { Button } from '../../../components/primitives/Button';
import { ButtonRow } from '../../../components/primitives/ButtonRow';
import { navigateBack, StackHeader } from '../../../components/primitives/Headers';
import { IconButton } from '../../../components/primitives/IconButton';
import { ActionSheet } from '../../../components/primitives/MenuSheets';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { EmptyState, QueryFallback } from '../../../components/primitives/States';
import { PageViewer } from '../../../components/viewer/PageViewer';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useVault } from '../../../contexts/VaultContext';
import type { VaultDocument } from '../../../domain/documents';
import { getFreshness } from '../../../domain/freshness';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { useIsLargeText } from '../../../hooks/useLayout';
import { useDocument } from '../../../hooks/useVaultQueries';
import { markDocumentReviewed } from '../../../services/documents/editDocuments';
import { createPageSource } from '../../../services/documents/readDocuments';
import { createDocumentExport } from '../../../services/export/exportFiles';

function DocumentScreen({ vaultDocument }: { vaultDocument: VaultDocument }): ReactNode {
  const platform = usePlatform();
  const { key } = useVault();
  const { today } = useAppData();
  const isLargeText = useIsLargeText();
  const { id, title, pages } = vaultDocument;
  const [openModal, setOpenModal] = useState<'menu' | 'export' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const sources = useMemo(
    () => pages.map((page) => createPageSource(platform, key, page)),
    [key, pages, platform],
  );
  const review = useAction(() => markDocumentReviewed(platform, id), {
    successMessage: 'Marked as reviewed',
  });
  const openForm = (selectedPageId?: string): void =>
    router.navigate({ pathname: '/document-form', params: { documentId: id, selectedPageId } });

  const header = (
    <StackHeader title={title}>
      <IconButton icon={Share} accessibilityLabel="Export" onPress={() => setOpenModal('export')} />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More actions"
        onPress={() => setOpenModal('menu')}
      />
    </StackHeader>
  );
  const buttons = (
    <ButtonRow>
      <Button label="Edit" icon={Pencil} variant="neutral" onPress={openForm} />
      <Button label="Mark reviewed" icon={Check} isCompact onPress={review.run} />
    </ButtonRow>
  );
  const menuActions = [
    { label: 'Edit details and pages', icon: Pencil, onPress: openForm },
    { label: 'Export a copy', icon: Share, onPress: () => setOpenModal('export') },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenModal('delete') },
  ];

  // Large buttons scroll with the details, which leaves room for the pages.
  return (
    <Screen header={header} footer={isLargeText ? <View /> : buttons}>
      <PageViewer
        key={pages.map((page) => page.id).join()}
        files={sources}
        title={title}
        passwordHint="Put the password in this document’s notes, so that your family can open it too."
        onReplaceFile={(fileIndex) => openForm(pages[fileIndex]?.id)}
      />
      <DocumentDetails
        details={vaultDocument}
        badge={<FreshnessBadge freshness={getFreshness(vaultDocument, today)} />}
      >
        {isLargeText && buttons}
      </DocumentDetails>
      {openModal === 'menu' && (
        <ActionSheet title={title} actions={menuActions} onClose={closeModal} />
      )}
      {openModal === 'export' && (
        <ExportDialog
          file={createDocumentExport(title, sources)}
          isProtected
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <DeleteDocumentDialog
          summary={vaultDocument}
          onDeleted={navigateBack}
          onClose={closeModal}
        />
      )}
    </Screen>
  );
}

export default function DocumentRoute(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const query = useDocument(documentId);
  if (query.data) return <DocumentScreen vaultDocument={query.data} />;
  return (
    <Screen header={<StackHeader title="Document" />}>
      {query.data === null ? (
        <ScrollContent>
          <EmptyState
            icon={FileX}
            color="muted"
            title="This document is no longer here"
            advice="It may have been deleted. Go back to see the others."
          />
        </ScrollContent>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
