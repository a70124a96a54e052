import type { KitRecord } from '../../domain/kitRecords';
import type { UnlockedVault } from '../../domain/vaults';
import { renderCardHtml } from '../../kit/cardHtml';
import { formatShortKitId, getBuildDate, type KitIdentity } from '../../kit/identity';
import type { Platform } from '../../platform';
import type { CryptoProvider } from '../../platform/crypto';
import { decryptRecord, encryptRecord, type RecordLocation } from '../../security/records';
import { savePdf } from '../export/saveFile';

function getKeyLocation(kitId: string): RecordLocation {
  return { table: 'kit_records', rowId: kitId, field: 'key' };
}

export function encryptKitKey(
  crypto: CryptoProvider,
  vault: Pick<UnlockedVault, 'key'>,
  kitId: string,
  kitKey: Uint8Array,
): Uint8Array {
  return encryptRecord(crypto, vault.key, getKeyLocation(kitId), kitKey);
}

export function decryptKitKey(
  crypto: CryptoProvider,
  vault: Pick<UnlockedVault, 'key'>,
  kit: Pick<KitRecord, 'id' | 'keyCipher'>,
): Uint8Array {
  return decryptRecord(crypto, vault.key, getKeyLocation(kit.id), kit.keyCipher);
}

export function getKitIdentity(kit: KitRecord): KitIdentity {
  return { kitId: kit.id, builtAt: kit.builtAt, vaultName: kit.vaultName };
}

function renderCard({ crypto }: Platform, vault: UnlockedVault, kit: KitRecord): string {
  return renderCardHtml(getKitIdentity(kit), decryptKitKey(crypto, vault, kit));
}

/** The dialog cannot report success, so the owner confirms the print afterwards. */
export function printCard(platform: Platform, vault: UnlockedVault, kit: KitRecord): Promise<void> {
  return platform.printer.printHtml(renderCard(platform, vault, kit));
}

export function saveCardPdf(
  platform: Platform,
  vault: UnlockedVault,
  kit: KitRecord,
): Promise<void> {
  const fileName = `Family Kit card ${getBuildDate(kit.builtAt)} ${formatShortKitId(kit.id)}.pdf`;
  return savePdf(platform, renderCard(platform, vault, kit), fileName);
}
