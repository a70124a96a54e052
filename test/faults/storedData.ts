import { createHash } from 'node:crypto';

import { selectDrafts } from '../../src/db/drafts';
import { selectKeptKits } from '../../src/db/keptKits';
import { selectKeyRefs } from '../../src/db/keystoreEntries';
import { selectLatestKit } from '../../src/db/kitRecords';
import { getKitFileName } from '../../src/kit/identity';
import { openKit } from '../../src/kit/openKit';
import { importStagedPages } from '../../src/services/documents/importPages';
import { listDocuments } from '../../src/services/documents/readDocuments';
import { discardDraft } from '../../src/services/drafts';
import { decryptKitKey, getKitIdentity } from '../../src/services/familyKit/kitCard';
import { listMessages } from '../../src/services/messages';
import { getSessionKey } from '../../src/store/sessionStore';
import { readDocumentPages } from '../phone/ownerActions';
import { unlockVaults, type TestPhone } from '../phone/testPhone';

function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function readKitTitles(platform, path: string, key: Uint8Array) {
  const { manifest } = await openKit(platform, path, { kitId: null, key });
  return manifest.documents.map(({ title }) => title);
}

async function readLatestKit(platform, vault, usedPaths: string[]) {
  const kit = await selectLatestKit(platform.database, vault.id);
  if (!kit) return null;
  const summary = { docCount: kit.docCount, changesSince: kit.changesSince };
  if (kit.fileDirectory === null) return summary;
  const path = `${kit.fileDirectory}/${getKitFileName(getKitIdentity(kit))}`;
  usedPaths.push(path);
  return {
    ...summary,
    titles: await readKitTitles(platform, path, decryptKitKey(platform.crypto, vault, kit)),
  };
}

async function readVault(platform, vault, usedPaths: string[]) {
  const documents = [];
  for (const {
    id,
    title,
    category,
    expiryDate,
    notes,
    originalLocation,
    pages,
  } of await listDocuments(platform, vault)) {
    usedPaths.push(...pages.map(({ path }) => path));
    const pageHashes = (await readDocumentPages({ platform, vault }, id)).map(hashBytes);
    documents.push({ title, category, expiryDate, notes, originalLocation, pageHashes });
  }
  const messages = (await listMessages(platform, vault)).map(({ recipientLabel, title, body }) => ({
    recipientLabel,
    title,
    body,
  }));
  return {
    name: vault.name,
    documents,
    messages,
    latestKit: await readLatestKit(platform, vault, usedPaths),
  };
}

/**
 * Decrypts everything on the phone, without random IDs, and lists the files and keys that nothing
 * uses. Unsaved forms are reopened and discarded first, as their owner could do.
 */
export async function readStoredData({ device, files, platform }: TestPhone) {
  const usedNames: string[] = [];
  const data = { vaults: [], keptKits: [] };
  for (const vault of await unlockVaults(platform)) {
    for (const draft of await selectDrafts(platform.database, vault.id)) {
      await importStagedPages(platform, vault, draft.id);
      await discardDraft(platform, draft.id);
    }
    data.vaults.push(await readVault(platform, vault, usedNames));
  }
  for (const { keyRef, path } of await selectKeptKits(platform.database)) {
    usedNames.push(path);
    data.keptKits.push(await readKitTitles(platform, path, getSessionKey(keyRef)));
  }
  usedNames.push(...(await selectKeyRefs(platform.database, { isInUse: true })));
  const storedNames = [...files.contents.keys(), ...Object.keys(device.getState().secrets)];
  return { data, strayNames: storedNames.filter((name) => !usedNames.includes(name)) };
}
