import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_STYLES } from '../../constants/typography';
import { usePlatform } from '../../contexts/PlatformContext';
import { useVault } from '../../contexts/VaultContext';
import type { Draft } from '../../domain/drafts';
import { messageFormSchema, type MessageForm } from '../../domain/messages';
import { useAction } from '../../hooks/useAction';
import { showFirstFormError, useDraftForm } from '../../hooks/useDraftForm';
import { deleteMessage, saveMessage } from '../../services/messages';
import { Button } from '../primitives/Button';
import { ConfirmDialog } from '../primitives/Dialog';
import { DiscardDialog } from '../primitives/DiscardDialog';
import { FormTextField } from '../primitives/FormTextField';
import { navigateBack, StackHeader } from '../primitives/Headers';
import { IconButton } from '../primitives/IconButton';
import { Screen, ScrollContent } from '../primitives/Screen';

interface MessageEditorProps {
  title: string;
  draft: Draft<MessageForm>;
}

export function MessageEditor({ title, draft }: MessageEditorProps): ReactNode {
  const platform = usePlatform();
  const vault = useVault();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const {
    form: { control, handleSubmit },
    discardPrompt,
    leaveForm,
  } = useDraftForm(messageFormSchema, draft);
  const onSuccess = (): void => leaveForm(navigateBack);
  const saving = useAction(
    (values: MessageForm) => saveMessage(platform, vault, draft.id, values),
    { successMessage: 'Message saved', onSuccess },
  );
  const deletion = useAction(() => deleteMessage(platform, vault.id, draft.id), {
    successMessage: 'Message deleted',
    onSuccess,
  });
  const submitForm = handleSubmit((values) => saving.run(values), showFirstFormError);

  const header = (
    <StackHeader title={title}>
      {!draft.isNew && (
        <IconButton
          icon={Trash}
          accessibilityLabel="Delete"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      )}
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button label="Save message" icon={Lock} isBusy={saving.isRunning} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="recipientLabel"
          label="Who it is for"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormTextField control={control} name="title" label="Title" enterKeyHint="done" />
        <FormTextField
          control={control}
          name="body"
          label="Message"
          hint="Whoever opens your Family Kit can read every message."
          multiline
          scrollEnabled={false}
          style={styles.body}
        />
      </ScrollContent>
      {discardPrompt && <DiscardDialog prompt={discardPrompt} />}
      {isDeleteDialogOpen && (
        <ConfirmDialog
          icon={Trash}
          title="Delete this message?"
          message="It will be removed from your vault for good."
          confirmLabel="Delete message"
          isDestructive
          isBusy={deletion.isRunning}
          onConfirm={deletion.run}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { ...TEXT_STYLES.message, minHeight: 300 } });
