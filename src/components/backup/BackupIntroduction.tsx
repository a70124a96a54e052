import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileKey from 'lucide-react-native/icons/file-key';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { hasBackupErrorCode } from '../../domain/backup';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { BACKUP_ERROR_DESCRIPTIONS } from '../../services/backup/errorDescriptions';
import { prepareBackup } from '../../services/backup/manageBackup';
import { showUpgradeSheet } from '../../store/overlayStore';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';
import { FeatureList } from '../primitives/FeatureList';
import { Notice } from '../primitives/Notice';
import { BottomActions, ScrollContent } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { RestoreButton } from './RestoreButton';

export function BackupIntroduction({ onDelete }: { onDelete(): void }): ReactNode {
  const platform = usePlatform();
  const { tier } = useAppData().plan;
  const isPlanRequired = platform.billing.isPurchaseRequiredForToken;
  const [hasOtherSheet, setHasOtherSheet] = useState(false);
  const closeDialog = (): void => setHasOtherSheet(false);

  async function tryPrepareBackup(): Promise<boolean> {
    try {
      await prepareBackup(platform);
      return true;
    } catch (error) {
      if (hasBackupErrorCode(error, 'other_sheet')) return false;
      throw error;
    }
  }

  const preparation = useAction(tryPrepareBackup, {
    onSuccess: (isPrepared) =>
      isPrepared ? router.navigate('/recovery-sheet') : setHasOtherSheet(true),
  });

  function openDeletion(): void {
    closeDialog();
    onDelete();
  }

  const features = [
    {
      icon: User,
      title: 'For you, not your family',
      description: 'It gives nobody else access. Your family needs a Family Kit.',
    },
    {
      icon: EyeOff,
      title: 'Private from us too',
      description: 'Everything is encrypted before it leaves this phone.',
    },
    {
      icon: FileKey,
      title: 'Opened with a recovery sheet',
      description: `To restore, you need that sheet and your account with ${platform.billing.storeName}.`,
    },
  ];

  return (
    <ScrollContent>
      <Text role="heading" variant="title">
        A copy for your next phone
      </Text>
      <Text color="muted">
        If this phone is lost or replaced, a backup brings your vaults back.
      </Text>
      <FeatureList features={features} />
      <BottomActions>
        {isPlanRequired && tier !== 'lifetime' && (
          <Notice tone="primary" {...BACKUP_ERROR_DESCRIPTIONS.plan_required} />
        )}
        {isPlanRequired && tier === 'free' ? (
          <Button label="See plans" onPress={() => showUpgradeSheet('documents')} />
        ) : (
          <Button
            label="Turn on backup"
            icon={CloudUpload}
            isBusy={preparation.isRunning}
            onPress={preparation.run}
          />
        )}
        <RestoreButton variant="neutral" />
        <Button label="Delete the backup" variant="text" onPress={onDelete} />
      </BottomActions>
      {hasOtherSheet && (
        <Dialog
          icon={FileKey}
          title={BACKUP_ERROR_DESCRIPTIONS.other_sheet.title}
          message={BACKUP_ERROR_DESCRIPTIONS.other_sheet.advice}
          onClose={closeDialog}
        >
          <Button
            label="Scan that sheet"
            isCompact
            onPress={() => {
              closeDialog();
              router.navigate('/restore');
            }}
          />
          <Button label="Delete it and start again" variant="neutral" onPress={openDeletion} />
          <Button label="Cancel" variant="text" onPress={closeDialog} />
        </Dialog>
      )}
    </ScrollContent>
  );
}
