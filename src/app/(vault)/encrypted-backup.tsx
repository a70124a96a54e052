import { useState, type ReactNode } from 'react';

import { ActiveBackup } from '../../components/backup/ActiveBackup';
import { DeleteBackupDialog, TurnOffBackupDialog } from '../../components/backup/BackupDialogs';
import { BackupIntroduction } from '../../components/backup/BackupIntroduction';
import { StackHeader } from '../../components/primitives/Headers';
import { Screen } from '../../components/primitives/Screen';
import { useAppData } from '../../hooks/useAppData';

export default function EncryptedBackupScreen(): ReactNode {
  const { isEnabled } = useAppData().backup;
  const [openDialog, setOpenDialog] = useState<'turnOff' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const openDeletion = (): void => setOpenDialog('delete');
  return (
    <Screen header={<StackHeader title="Encrypted backup" />}>
      {isEnabled ? (
        <ActiveBackup onTurnOff={() => setOpenDialog('turnOff')} onDelete={openDeletion} />
      ) : (
        <BackupIntroduction onDelete={openDeletion} />
      )}
      {openDialog === 'turnOff' && <TurnOffBackupDialog onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteBackupDialog onClose={closeDialog} />}
    </Screen>
  );
}
