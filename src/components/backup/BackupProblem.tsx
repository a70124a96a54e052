import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import type { BackupErrorCode } from '../../domain/backup';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { BACKUP_ERROR_DESCRIPTIONS } from '../../services/backup/errorDescriptions';
import { allowOverwrite } from '../../services/backup/manageBackup';
import { useBackupStore } from '../../store/backupStore';
import { showUpgradeSheet } from '../../store/overlayStore';
import { Button } from '../primitives/Button';
import { ConfirmDialog } from '../primitives/Dialog';
import { Notice } from '../primitives/Notice';

function ConflictNotice(): ReactNode {
  const platform = usePlatform();
  const { backup, vaults } = useAppData();
  const vault = vaults.find(({ id }) => id === backup.failedVaultId);
  const [isConfirming, setIsConfirming] = useState(false);
  const replacement = useAction(() => allowOverwrite(platform, backup.failedVaultId));
  if (!vault) return null;
  return (
    <Notice
      title={`Another phone has backed up “${vault.name}”`}
      advice={BACKUP_ERROR_DESCRIPTIONS.version_conflict.advice}
    >
      <Button
        label="Use this phone’s copy"
        variant="neutral"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={CloudUpload}
          title="Replace the newer backup?"
          message={`Changes made to “${vault.name}” on the other phone will be removed from the backup. They stay on that phone.`}
          confirmLabel="Replace the backup"
          isDestructive
          isBusy={replacement.isRunning}
          onConfirm={replacement.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

/** Explains why backup has stopped or cannot start, with the way forward. */
export function BackupProblem({ code }: { code: BackupErrorCode }): ReactNode {
  const platform = usePlatform();
  const damagedTitle = useBackupStore((state) => state.damagedTitle);
  const recreation = useAction(() => allowOverwrite(platform, null));
  if (code === 'version_conflict') return <ConflictNotice />;

  const { title, advice } = BACKUP_ERROR_DESCRIPTIONS[code];
  const hasDamagedTitle = code === 'damaged_record' && damagedTitle !== null;
  return (
    <Notice title={hasDamagedTitle ? `“${damagedTitle}” is damaged` : title} advice={advice}>
      {code === 'plan_required' && (
        <Button label="See plans" variant="neutral" onPress={() => showUpgradeSheet('documents')} />
      )}
      {code === 'backup_deleted' && (
        <Button
          label="Start a new backup"
          variant="neutral"
          isBusy={recreation.isRunning}
          onPress={recreation.run}
        />
      )}
      {(code === 'other_sheet' || code === 'missing_backup_key') && (
        <Button
          label="Scan the sheet"
          variant="neutral"
          onPress={() => router.navigate('/restore')}
        />
      )}
    </Notice>
  );
}
