import { Fragment, use, type ReactNode } from 'react';

import { VaultContext } from '../../contexts/VaultContext';

/** Mounts its children only while a vault is unlocked, and afresh for each vault. */
export function VaultGuard({ children }: { children: ReactNode }): ReactNode {
  const vault = use(VaultContext);
  return vault && <Fragment key={vault.id}>{children}</Fragment>;
}
