import type { ReactNode } from 'react';

import { useAppData, useSwitchVault } from '../../hooks/useAppData';
import { OptionSheet } from '../primitives/MenuSheets';

interface VaultSwitcherProps {
  activeVaultId: string;
  onClose(): void;
  children?: ReactNode;
}

export function VaultSwitcher({ activeVaultId, onClose, children }: VaultSwitcherProps): ReactNode {
  const options = useAppData().vaults.map(({ id, name }) => ({ value: id, label: name }));
  const switchVault = useSwitchVault();
  return (
    <OptionSheet
      title="Your vaults"
      options={options}
      value={activeVaultId}
      onChange={switchVault}
      onClose={onClose}
    >
      {children}
    </OptionSheet>
  );
}
