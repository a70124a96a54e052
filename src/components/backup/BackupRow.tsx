import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppData } from '../../hooks/useAppData';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { useBackupStatus } from './useBackupStatus';

export function BackupRow(): ReactNode {
  const { label, icon, color } = useBackupStatus();
  return (
    <ListRow
      title="Encrypted backup"
      subtitle={label}
      leading={<IconBox icon={icon} color={color} />}
      onPress={() => router.navigate('/encrypted-backup')}
    />
  );
}

/** Shows on Vault Home while backups are failing. */
export function BackupBanner(): ReactNode {
  const { lastError } = useAppData().backup;
  return (
    lastError !== null && (
      <RowGroup>
        <BackupRow />
      </RowGroup>
    )
  );
}
