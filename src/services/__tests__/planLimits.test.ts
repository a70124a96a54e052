import { createFixedTierEntitlementApi } from '../../../test/fakes/fixedTierEntitlementApi';
import {
  addPdfDocument,
  addSampleMessage,
  buildKit,
  editDocument,
  getLatestKit,
} from '../../../test/phone/ownerActions';
import { createOwnerPhone } from '../../../test/phone/testPhone';
import { countAllDocuments } from '../../db/documents';
import { PlanLimitError, VaultLimitError } from '../../domain/plans';
import { findDocument } from '../documents/readDocuments';
import { printCard } from '../familyKit/kitCard';
import { listMessages, openMessageDraft, saveMessage } from '../messages';
import { purchasePlan } from '../plans/purchases';
import { createVault } from '../vaults/manageVaults';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function addDocuments(owner, documentCount) {
  for (let index = 0; index < documentCount; index += 1)
    await addPdfDocument(owner, `Document ${index}`);
}

test('the free plan holds five documents and refuses a sixth', async () => {
  const owner = await createOwnerPhone({ isPaid: false });
  await addDocuments(owner, 5);

  await expect(addDocuments(owner, 1)).rejects.toThrow(PlanLimitError);
  expect(await countAllDocuments(owner.platform.database)).toBe(5);
});

test.each([
  ['a message', addSampleMessage],
  ['a kit', buildKit],
  ['a second vault', ({ platform }) => createVault(platform, { name: 'Second' })],
])('the free plan refuses %s', async (_, runAction) => {
  await expect(runAction(await createOwnerPhone({ isPaid: false }))).rejects.toThrow(
    PlanLimitError,
  );
});

test('a paid plan holds five vaults and refuses a sixth', async () => {
  const { platform } = await createOwnerPhone();
  for (const name of ['2', '3', '4', '5']) await createVault(platform, { name });

  await expect(createVault(platform, { name: '6' })).rejects.toThrow(VaultLimitError);
});

test('the lifetime plan never lapses', async () => {
  const owner = await createOwnerPhone();
  owner.device.setState({ clockOffsetMs: 50 * YEAR_MS });
  await addDocuments(owner, 6);

  expect(await countAllDocuments(owner.platform.database)).toBe(6);
});

describe('after an annual plan lapses', () => {
  let owner, platform, vault, documentId, messageId;

  beforeEach(async () => {
    owner = await createOwnerPhone({ isPaid: false });
    ({ platform, vault } = owner);
    platform.entitlementApi = createFixedTierEntitlementApi({
      tier: 'annual',
      expiresAt: new Date(Date.now() + YEAR_MS).toISOString(),
    });
    await purchasePlan(platform, 'annual');
    await addDocuments({ platform, vault: await createVault(platform, { name: 'Second' }) }, 5);
    documentId = await addPdfDocument(owner, 'Will');
    messageId = await addSampleMessage(owner);
    await buildKit(owner);
    owner.device.setState({ clockOffsetMs: YEAR_MS });
  });

  test('the document limit counts every vault', async () => {
    await expect(addDocuments(owner, 1)).rejects.toThrow(PlanLimitError);
  });

  test('building is refused', async () => {
    await expect(buildKit(owner)).rejects.toThrow(PlanLimitError);
  });

  test('a document stays editable', async () => {
    await editDocument(owner, documentId, { title: 'New will' });

    expect((await findDocument(platform, vault, documentId)).title).toBe('New will');
  });

  test('a message stays editable', async () => {
    const draft = await openMessageDraft(platform, vault, messageId);
    await saveMessage(platform, vault, draft.id, { ...draft.values, body: 'Changed' });

    expect(await listMessages(platform, vault)).toMatchObject([{ body: 'Changed' }]);
  });

  test('the card can be printed again', async () => {
    const kit = await getLatestKit(owner);
    await printCard(platform, vault, kit);

    expect(platform.printer.printHtml).toHaveBeenCalledWith(expect.stringContaining(kit.id));
  });
});
