import type { KitCard } from '../../kit/card';
import type { CryptoProvider } from '../../platform/crypto';
import { decryptRecord, encryptRecord } from '../../security/records';
import { useOpenedKitStore } from '../../store/openedKitStore';
import { getSessionKey } from '../../store/sessionStore';

const TEST_CARD_LOCATION = { table: 'memory', rowId: 'test-card', field: 'key' };

/** Holds a scanned or typed card in memory. The owner's test card is unreadable while locked. */
export function enterCard(crypto: CryptoProvider, { kitId, key }: KitCard): void {
  const { origin } = useOpenedKitStore.getState();
  const keyBytes =
    origin.kind === 'test'
      ? encryptRecord(crypto, getSessionKey(origin.keyRef), TEST_CARD_LOCATION, key)
      : key;
  useOpenedKitStore.setState({ card: { kitId, keyBytes }, opening: { status: 'idle' } });
}

/** Returns the card that opens the current file. */
export function getCurrentCard(crypto: CryptoProvider): KitCard {
  const { origin, card } = useOpenedKitStore.getState();
  if (origin.kind === 'kept') return { kitId: null, key: getSessionKey(origin.keyRef) };
  if (!card) throw new Error(`Expected an entered card: origin=${origin.kind}`);
  if (origin.kind === 'recipient') return { kitId: card.kitId, key: card.keyBytes };
  return {
    kitId: card.kitId,
    key: decryptRecord(crypto, getSessionKey(origin.keyRef), TEST_CARD_LOCATION, card.keyBytes),
  };
}
