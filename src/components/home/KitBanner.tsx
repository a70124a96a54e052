import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useAppData } from '../../hooks/useAppData';
import type { VaultOverview } from '../../services/vaults/vaultOverview';
import { describeKitStatus } from '../familyKit/kitStatus';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';

/** Says whether the vault would outlast this phone, and what its kit needs. */
export function KitBanner({ overview }: { overview: VaultOverview }): ReactNode {
  const { today } = useAppData();
  const status = overview.latestKit && describeKitStatus(overview.latestKit, today);
  const openKitTab = (): void => router.navigate('/family-kit');
  return (
    <RowGroup>
      {status && (
        <ListRow
          title={status.title}
          subtitle={status.detail}
          leading={<IconBox icon={status.icon} color={status.color} />}
          onPress={openKitTab}
        />
      )}
      {!status && overview.hasCopyElsewhere && (
        <ListRow
          title="No Family Kit yet"
          subtitle="Build one so that your family can reach this vault"
          leading={<IconBox icon={KeyRound} />}
          onPress={openKitTab}
        />
      )}
      {!overview.hasCopyElsewhere && (
        <ListRow
          title="Only on this phone"
          subtitle="Save a Family Kit, or turn on backup in Settings"
          leading={<IconBox icon={Smartphone} color="muted" />}
          onPress={openKitTab}
        />
      )}
    </RowGroup>
  );
}
