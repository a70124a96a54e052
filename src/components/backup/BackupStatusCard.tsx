import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useAppData } from '../../hooks/useAppData';
import { useBackupStore } from '../../store/backupStore';
import { formatTimestamp } from '../../utils/format';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { ProgressBar } from '../primitives/Progress';
import { SwitchRow } from '../primitives/SwitchRow';
import { useBackupStatus } from './useBackupStatus';

function describeLastRun(lastRunAt: string | null): string {
  if (lastRunAt === null) return 'No backup from this phone yet';
  const time = new Date(lastRunAt).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `Last backup ${formatTimestamp(lastRunAt)} at ${time}`;
}

export function BackupStatusCard({ onTurnOff }: { onTurnOff(): void }): ReactNode {
  const { isEnabled, lastRunAt } = useAppData().backup;
  const { label, icon, color } = useBackupStatus();
  const runFraction = useBackupStore((state) => state.runFraction);
  return (
    <RowGroup>
      <View>
        <ListRow
          title={label}
          subtitle={describeLastRun(lastRunAt)}
          leading={<IconBox icon={icon} color={color} />}
        />
        {runFraction !== null && (
          <View style={styles.progress}>
            <ProgressBar label="Keep Hearthfile open" fraction={runFraction} />
          </View>
        )}
      </View>
      <SwitchRow
        title="Back up this phone"
        subtitle="After each change, while the app is open"
        isOn={isEnabled}
        onPress={onTurnOff}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
