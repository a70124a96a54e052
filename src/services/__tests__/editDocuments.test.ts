import { addDocument } from '../../../dev/sample/addRecords';
import { addPdfDocument, editDocument, readDocumentPages } from '../../../test/phone/ownerActions';
import { createJpegFile } from '../../../test/phone/sampleFiles';
import { createOwnerPhone } from '../../../test/phone/testPhone';
import { removeDraftPage } from '../documents/draftPages';
import { deleteDocument, openDocumentDraft, saveDocument } from '../documents/editDocuments';
import { findDocument, listCategoryDocuments } from '../documents/readDocuments';
import { discardDraft } from '../drafts';
import { getVaultOverview } from '../vaults/vaultOverview';

const PAGES = [createJpegFile('Front'), createJpegFile('Back')];

let owner, platform, vault, documentId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  ({ platform, vault } = owner);
  documentId = await addDocument(platform, vault, PAGES, {
    title: 'Passport',
    category: 'identity',
  });
});

test('every field reads back as it was saved', async () => {
  const fields = {
    title: "Robert'); DROP TABLE documents;--",
    category: 'legal',
    expiryDate: '2031-02-28',
    reviewIntervalMonths: 24,
    originalLocation: '金庫 🔐',
    notes: 'Line one\nLine two',
  };
  await editDocument(owner, documentId, fields);

  expect(await findDocument(platform, vault, documentId)).toMatchObject(fields);
});

test('a page removed in a discarded edit stays in the document', async () => {
  const draft = await openDocumentDraft(platform, vault, documentId);
  await removeDraftPage(platform, draft.id, draft.savedPages[0]);
  await discardDraft(platform, draft.id);

  expect(await readDocumentPages(owner, documentId)).toEqual(PAGES.map(({ bytes }) => bytes));
});

test('a page removed in a saved edit loses its file', async () => {
  const draft = await openDocumentDraft(platform, vault, documentId);
  await removeDraftPage(platform, draft.id, draft.savedPages[0]);
  await saveDocument(platform, vault, draft.id, draft.values);

  expect([...owner.files.contents.keys()]).toEqual([draft.savedPages[1].path]);
});

test('deleting a document removes its files', async () => {
  await deleteDocument(platform, vault.id, documentId);

  expect(owner.files.contents.size).toBe(0);
});

test('each kind of change is logged', async () => {
  await editDocument(owner, documentId, { notes: 'Renewed' });
  const draft = await openDocumentDraft(platform, vault, documentId);
  await removeDraftPage(platform, draft.id, draft.savedPages[0]);
  await saveDocument(platform, vault, draft.id, draft.values);
  await deleteDocument(platform, vault.id, documentId);

  const rows = await platform.database.getRows('SELECT kind FROM change_log ORDER BY rowid');
  expect(rows.map(({ kind }) => kind)).toEqual(['add', 'edit', 'fileReplace', 'delete']);
});

test('a damaged title does not hide the other documents', async () => {
  await addPdfDocument(owner, 'Licence', { category: 'identity' });
  await platform.database.runStatement(
    'UPDATE documents SET title_cipher = notes_cipher WHERE id = ?',
    [documentId],
  );

  expect(await listCategoryDocuments(platform, vault, 'identity')).toMatchObject([
    { title: 'Damaged document' },
    { title: 'Licence' },
  ]);
});

test('Vault Home decrypts only the titles that it shows', async () => {
  await addPdfDocument(owner, 'Old policy', { expiryDate: '2020-01-01' });
  const createDecryptor = jest.fn(platform.crypto.createDecryptor);
  await getVaultOverview({ ...platform, crypto: { ...platform.crypto, createDecryptor } }, vault);

  expect(createDecryptor).toHaveBeenCalledTimes(1);
});
