import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileKey from 'lucide-react-native/icons/file-key';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useIsBackupRunning } from '../../hooks/useBackupRuns';
import { useKeepAwake } from '../../hooks/useDevice';
import { runBackup } from '../../services/backup/runBackup';
import { Button } from '../primitives/Button';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { BottomActions, ScrollContent } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { BackupProblem } from './BackupProblem';
import { BackupStatusCard } from './BackupStatusCard';

interface ActiveBackupProps {
  onTurnOff(): void;
  onDelete(): void;
}

export function ActiveBackup({ onTurnOff, onDelete }: ActiveBackupProps): ReactNode {
  const platform = usePlatform();
  const { lastError } = useAppData().backup;
  const isRunning = useIsBackupRunning();
  const backingUp = useAction(() => runBackup(platform));
  useKeepAwake(isRunning);
  return (
    <ScrollContent>
      <BackupStatusCard onTurnOff={onTurnOff} />
      {lastError !== null && lastError !== 'offline' && !isRunning && (
        <BackupProblem code={lastError} />
      )}
      <RowGroup>
        <ListRow
          title="Recovery sheet"
          subtitle="Print or save it again"
          leading={<IconBox icon={FileKey} />}
          onPress={() => router.navigate('/recovery-sheet')}
        />
        <ListRow
          title="Restore from a backup"
          subtitle="Bring back a vault that isn’t on this phone"
          leading={<IconBox icon={CloudDownload} />}
          onPress={() => router.navigate('/restore')}
        />
        <ListRow
          title="Delete the backup"
          titleColor="danger"
          subtitle="Remove it from our server"
          leading={<IconBox icon={Trash} color="danger" />}
          onPress={onDelete}
        />
      </RowGroup>
      <Text variant="caption" color="muted">
        A backup is for you. Your family needs a Family Kit.
      </Text>
      <BottomActions>
        <Button label="Back up now" icon={RefreshCw} isBusy={isRunning} onPress={backingUp.run} />
      </BottomActions>
    </ScrollContent>
  );
}
