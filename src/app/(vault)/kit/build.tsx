import FileLock from 'lucide-react-native/icons/file-lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { navigateBack } from '../../../components/primitives/Headers';
import { Notice } from '../../../components/primitives/Notice';
import { ProgressBar } from '../../../components/primitives/Progress';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { EmptyState } from '../../../components/primitives/States';
import { StatusIcon } from '../../../components/primitives/StatusIcon';
import { Text } from '../../../components/primitives/Text';
import { useKitBuild } from '../../../hooks/useKitBuild';
import type { BuildProgress } from '../../../services/familyKit/buildFamilyKit';
import { formatCount } from '../../../utils/format';

const STAGES = [
  { stage: undefined, label: 'Creating a new key' },
  { stage: 'encrypting', label: 'Encrypting documents and messages' },
  { stage: 'verifying', label: 'Checking that the kit opens' },
];

/** Encryption computes CRC-32 in JavaScript, so it takes nearly all of a build's time. */
const ENCRYPTION_SHARE = 0.95;

function BuildStatus({ progress }: { progress: BuildProgress | null }): ReactNode {
  const { stage, fraction = 0, finishedDocumentCount = 0, totalDocumentCount = 0 } = progress ?? {};
  const stageIndex = STAGES.findIndex((entry) => entry.stage === stage);
  const label =
    totalDocumentCount === 0
      ? 'Getting ready'
      : `${finishedDocumentCount.toLocaleString()} of ${formatCount(totalDocumentCount, 'document')}`;
  return (
    <Card style={styles.card}>
      <ProgressBar
        label={label}
        fraction={
          stage === 'verifying'
            ? ENCRYPTION_SHARE + (1 - ENCRYPTION_SHARE) * fraction
            : ENCRYPTION_SHARE * fraction
        }
      />
      {STAGES.map((entry, index) => (
        <View key={entry.label} style={styles.stage}>
          {index === stageIndex ? (
            <StatusIcon status="running" />
          ) : (
            <StatusIcon status={index < stageIndex ? 'done' : 'waiting'} />
          )}
          <Text style={styles.stageLabel}>{entry.label}</Text>
        </View>
      ))}
    </Card>
  );
}

export default function BuildKitScreen(): ReactNode {
  const { progress, failure } = useKitBuild();
  return (
    <Screen
      footer={
        <Button label={failure ? 'Go back' : 'Cancel'} variant="neutral" onPress={navigateBack} />
      }
    >
      <ScrollContent>
        {failure ? (
          <EmptyState
            icon={TriangleAlert}
            color="warning"
            title="The kit wasn’t built"
            advice="Your vault and any earlier kit are unchanged."
          >
            <Notice {...failure} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={FileLock}
            title="Building your kit"
            advice="Keep Hearthfile open until it finishes."
          >
            <BuildStatus progress={progress} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  stage: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stageLabel: { flex: 1 },
});
