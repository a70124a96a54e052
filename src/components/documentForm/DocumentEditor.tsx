import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useVault } from '../../contexts/VaultContext';
import { documentFormSchema, type DocumentFields } from '../../domain/documents';
import { hasChangedPages } from '../../domain/drafts';
import { useAction } from '../../hooks/useAction';
import { showFirstFormError, useDraftForm } from '../../hooks/useDraftForm';
import { useDraftPages, usePageImport } from '../../hooks/useDraftPages';
import { saveDocument, type DocumentDraft } from '../../services/documents/editDocuments';
import { showSnackbar } from '../../store/overlayStore';
import { usePickerStore } from '../../store/pickerStore';
import { Button } from '../primitives/Button';
import { ConfirmDialog } from '../primitives/Dialog';
import { DiscardDialog } from '../primitives/DiscardDialog';
import { FieldError } from '../primitives/Field';
import { Screen, ScrollContent } from '../primitives/Screen';
import { DocumentFormFields } from './DocumentFormFields';
import { PageEditor } from './PageEditor';

interface DocumentEditorProps {
  header: ReactNode;
  draft: DocumentDraft;
}

export function DocumentEditor({ header, draft }: DocumentEditorProps): ReactNode {
  const platform = usePlatform();
  const vault = useVault();
  const [isNextScanOffered, setIsNextScanOffered] = useState(false);
  const isAddingPages = usePickerStore((state) => state.isPicking || state.isEncrypting);
  const pages = useDraftPages(draft.id) ?? draft.savedPages;
  const { form, discardPrompt, leaveForm } = useDraftForm(documentFormSchema, draft, {
    hasOtherChanges: isAddingPages || hasChangedPages(pages, draft.savedPages),
  });

  const pageImport = usePageImport(draft.id, ({ request, suggestedTitle, rejectedFiles }) => {
    if (suggestedTitle !== '' && form.getValues('title').trim() === '')
      form.setValue('title', suggestedTitle, { shouldValidate: true });
    setIsNextScanOffered(
      request.source === 'camera' && request.replacedPageId === null && rejectedFiles.length === 0,
    );
  });

  const saving = useAction(
    (fields: DocumentFields) => saveDocument(platform, vault, draft.id, fields),
    {
      successMessage: 'Saved to your vault',
      onSuccess: () => leaveForm(() => router.dismissTo(`/category/${form.getValues('category')}`)),
    },
  );

  const submitForm = form.handleSubmit((fields) => {
    if (pages.length > 0) saving.run(fields);
    else
      showSnackbar({
        kind: 'error',
        title: 'Not saved yet',
        advice: 'The document needs at least one page.',
      });
  }, showFirstFormError);

  function scanNextPage(): void {
    setIsNextScanOffered(false);
    pageImport.requestPages({ source: 'camera', replacedPageId: null });
  }

  const saveButton = (
    <Button
      label={pageImport.isImporting ? 'Adding pages…' : 'Save to vault'}
      icon={Lock}
      isBusy={saving.isRunning || pageImport.isImporting}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={header} footer={saveButton}>
      <ScrollContent>
        <PageEditor draftId={draft.id} pages={pages} pageImport={pageImport} />
        {form.formState.isSubmitted && pages.length === 0 && (
          <FieldError message="Add a scan, photo or file." />
        )}
        <DocumentFormFields control={form.control} />
      </ScrollContent>
      {discardPrompt && <DiscardDialog prompt={discardPrompt} />}
      {isNextScanOffered && (
        <ConfirmDialog
          icon={Camera}
          title="Page added"
          message="Does this document have another page?"
          confirmLabel="Scan the next page"
          cancelLabel="That’s all"
          onConfirm={scanNextPage}
          onClose={() => setIsNextScanOffered(false)}
        />
      )}
    </Screen>
  );
}
