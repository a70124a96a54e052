import { z } from 'zod';

import { createTextSchema } from './textSchema';

export interface Vault {
  id: string;
  name: string;
  createdAt: string;
  /** Name of the vault's key in the keystore. */
  keyRef: string;
  /** True for the vault that is shown after unlocking. */
  isDefault: boolean;
}

export interface UnlockedVault extends Vault {
  key: Uint8Array;
}

export const vaultFormSchema = z.object({ name: createTextSchema(40, 'Give your vault a name.') });

export type VaultForm = z.infer<typeof vaultFormSchema>;

export function findActiveVault(vaults: readonly Vault[]): Vault | undefined {
  return vaults.find((vault) => vault.isDefault) ?? vaults[0];
}
