import { parseCardText } from '../../src/kit/card';
import { enterCard } from '../../src/services/recipient/enterCard';
import { pickAndOpenKitFile, startOpeningKit } from '../../src/services/recipient/openKitFile';
import { useOpenedKitStore, type KitOrigin } from '../../src/store/openedKitStore';
import type { TestPhone } from './testPhone';

/** Enters the card, picks the file and returns the resulting opening state. */
export async function openKitAsRecipient(
  { chooseFiles, platform }: TestPhone,
  { cardText, file },
  origin: KitOrigin = { kind: 'recipient' },
) {
  startOpeningKit(platform, origin);
  enterCard(platform.crypto, parseCardText(cardText));
  chooseFiles.mockResolvedValueOnce([file]);
  await pickAndOpenKitFile(platform);
  return useOpenedKitStore.getState().opening;
}
