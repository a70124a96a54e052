import { createContext, use } from 'react';

import type { UnlockedVault } from '../domain/vaults';

/** Null while the app is locked or the active vault's key is missing. */
export const VaultContext = createContext<UnlockedVault | null>(null);

export function useVault(): UnlockedVault {
  const vault = use(VaultContext);
  if (!vault) throw new Error('useVault requires an unlocked vault in VaultContext');
  return vault;
}
