import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { ColorName } from '../../constants/colors';
import { useAppData } from '../../hooks/useAppData';
import { useIsBackupRunning } from '../../hooks/useBackupRuns';

interface BackupStatus {
  label: string;
  icon: LucideIcon;
  color: ColorName;
}

export function useBackupStatus(): BackupStatus {
  const { isEnabled, lastError, revision, attemptedRevision } = useAppData().backup;
  const isRunning = useIsBackupRunning();
  if (!isEnabled) return { label: 'Off', icon: CloudUpload, color: 'primary' };
  if (isRunning) return { label: 'Backing up', icon: CloudUpload, color: 'primary' };
  if (lastError === 'offline')
    return { label: 'Will retry when online', icon: CloudOff, color: 'muted' };
  if (lastError !== null) return { label: 'Needs attention', icon: CloudAlert, color: 'warning' };
  if (revision !== attemptedRevision)
    return { label: 'Waiting to back up', icon: CloudUpload, color: 'primary' };
  return { label: 'Up to date', icon: CloudCheck, color: 'success' };
}
