import { deleteDraftRow, selectDrafts } from '../db/drafts';
import { deleteMessageRow, selectMessages, upsertMessage, type MessageRow } from '../db/messages';
import { hasChangedValues, type Draft } from '../domain/drafts';
import {
  EMPTY_MESSAGE_FORM,
  messageFormSchema,
  type Message,
  type MessageForm,
} from '../domain/messages';
import type { UnlockedVault } from '../domain/vaults';
import type { Platform } from '../platform';
import type { CryptoProvider } from '../platform/crypto';
import { createRowCipher } from '../security/records';
import { mapWithYield } from '../utils/scheduling';
import { commitAndRemoveFiles, recordChange } from './commit';
import { openDraft } from './drafts';
import { assertPlanAllows } from './plans/planLimits';
import { RecordNotFoundError } from './recordErrors';

export function encryptMessageText(
  crypto: CryptoProvider,
  key: Uint8Array,
  messageId: string,
  text: MessageForm,
): Omit<MessageRow, 'id' | 'updatedAt'> {
  const cipher = createRowCipher(crypto, key, 'messages', messageId);
  return {
    recipientLabelCipher: cipher.encryptField('recipient_label', text.recipientLabel),
    titleCipher: cipher.encryptField('title', text.title),
    bodyCipher: cipher.encryptField('body', text.body),
  };
}

export function decryptMessage(crypto: CryptoProvider, key: Uint8Array, row: MessageRow): Message {
  const cipher = createRowCipher(crypto, key, 'messages', row.id);
  const recipientLabel = cipher.tryDecryptField('recipient_label', row.recipientLabelCipher);
  const title = cipher.tryDecryptField('title', row.titleCipher);
  const body = cipher.tryDecryptField('body', row.bodyCipher);
  return {
    id: row.id,
    updatedAt: row.updatedAt,
    recipientLabel: recipientLabel ?? '',
    title: title ?? 'Damaged message',
    body: body ?? '',
    hasDamagedText: [recipientLabel, title, body].includes(null),
  };
}

export async function listMessages(
  { crypto, database }: Platform,
  vault: UnlockedVault,
): Promise<Message[]> {
  return mapWithYield(await selectMessages(database, vault.id), (row) =>
    decryptMessage(crypto, vault.key, row),
  );
}

async function findMessage(
  { crypto, database }: Platform,
  vault: UnlockedVault,
  messageId: string,
): Promise<Message | null> {
  const row = (await selectMessages(database, vault.id)).find(({ id }) => id === messageId);
  return row ? decryptMessage(crypto, vault.key, row) : null;
}

/** `messageId` is null for a new message. */
export async function openMessageDraft(
  platform: Platform,
  vault: UnlockedVault,
  messageId: string | null,
): Promise<Draft<MessageForm>> {
  const message =
    messageId === null ? EMPTY_MESSAGE_FORM : await findMessage(platform, vault, messageId);
  if (!message) throw new RecordNotFoundError('message', String(messageId));
  const savedValues = {
    recipientLabel: message.recipientLabel,
    title: message.title,
    body: message.body,
  };
  return openDraft(platform, vault, { kind: 'message', recordId: messageId, savedValues });
}

/** Turns a draft into its message. Saving the same draft again does nothing. */
export async function saveMessage(
  platform: Platform,
  vault: UnlockedVault,
  draftId: string,
  form: MessageForm,
): Promise<void> {
  const fields = messageFormSchema.parse(form);
  const now = platform.clock.getNow();
  const savedMessage = await findMessage(platform, vault, draftId);

  await commitAndRemoveFiles(platform, async (transaction) => {
    const drafts = await selectDrafts(transaction, vault.id);
    if (!drafts.some((draft) => draft.id === draftId)) return [];
    await deleteDraftRow(transaction, draftId);
    if (savedMessage && !savedMessage.hasDamagedText && !hasChangedValues(fields, savedMessage))
      return [];
    if (!savedMessage) await assertPlanAllows(transaction, now, 'messages');

    await upsertMessage(transaction, vault.id, {
      id: draftId,
      updatedAt: now.toISOString(),
      ...encryptMessageText(platform.crypto, vault.key, draftId, fields),
    });
    const kind = savedMessage ? 'edit' : 'add';
    return recordChange(platform, transaction, { vaultId: vault.id, kind, subject: 'message' });
  });
}

export function deleteMessage(
  platform: Platform,
  vaultId: string,
  messageId: string,
): Promise<void> {
  return commitAndRemoveFiles(platform, async (transaction) => {
    const messages = await selectMessages(transaction, vaultId);
    if (!messages.some(({ id }) => id === messageId)) return [];
    await deleteDraftRow(transaction, messageId);
    await deleteMessageRow(transaction, messageId);
    return recordChange(platform, transaction, { vaultId, kind: 'delete', subject: 'message' });
  });
}
