import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileLock from 'lucide-react-native/icons/file-lock';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { LatestKitScreen } from '../../../components/familyKit/LatestKitScreen';
import { Button } from '../../../components/primitives/Button';
import { RowGroup } from '../../../components/primitives/Card';
import { ConfirmDialog } from '../../../components/primitives/Dialog';
import { FeatureList } from '../../../components/primitives/FeatureList';
import { navigateBack } from '../../../components/primitives/Headers';
import { IconBox } from '../../../components/primitives/IconBox';
import { ListRow } from '../../../components/primitives/ListRow';
import { BottomActions, ScrollContent } from '../../../components/primitives/Screen';
import { EmptyState } from '../../../components/primitives/States';
import { Text } from '../../../components/primitives/Text';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { KitRecord } from '../../../domain/kitRecords';
import { useAction } from '../../../hooks/useAction';
import { useKeepAwake } from '../../../hooks/useDevice';
import { usePlanGate } from '../../../hooks/usePlanGate';
import { getKitFileName } from '../../../kit/identity';
import {
  confirmKitFileShared,
  saveKitFile,
  shareKitFile,
} from '../../../services/familyKit/handOver';
import { getKitIdentity } from '../../../services/familyKit/kitCard';
import { formatByteSize } from '../../../utils/format';

const SAVING_ADVICE = [
  {
    icon: Users,
    title: 'Within your family’s reach',
    description:
      'A USB drive or a shared cloud drive, not just this phone. Write the place on the card.',
  },
  {
    icon: Copy,
    title: 'Keep two copies',
    description:
      'Even the smallest damage makes a copy unreadable, so save a second one somewhere else.',
  },
];

function RemovedFile(): ReactNode {
  const rebuildKit = usePlanGate('kit', () => router.replace('/kit/rebuild'));
  return (
    <ScrollContent>
      <EmptyState
        icon={FileLock}
        color="muted"
        title="Rebuild to save a new copy"
        advice="Hearthfile removes its own copy of the file when your vault changes. Any copy you have already saved still opens."
      />
      <Button label="Rebuild kit" onPress={rebuildKit} />
    </ScrollContent>
  );
}

function SaveKitContent({ kit }: { kit: KitRecord }): ReactNode {
  const platform = usePlatform();
  const [isConfirming, setIsConfirming] = useState(false);
  const saving = useAction(() => saveKitFile(platform, kit), {
    successMessage: 'File saved and checked',
    onSuccess: navigateBack,
  });
  const sharing = useAction(() => shareKitFile(platform, kit), {
    onSuccess: () => setIsConfirming(true),
  });
  const confirmation = useAction(() => confirmKitFileShared(platform, kit.id), {
    onSuccess: navigateBack,
  });
  useKeepAwake(saving.isRunning);

  if (kit.fileDirectory === null) return <RemovedFile />;
  return (
    <ScrollContent>
      <Text role="heading" variant="title">
        Where will it be kept?
      </Text>
      <Text color="muted">
        The file can’t be opened without the card, so it is safe to store or send.
      </Text>
      <RowGroup>
        <ListRow
          title={`Kit file, ${formatByteSize(kit.fileSizeBytes)}`}
          subtitle={getKitFileName(getKitIdentity(kit))}
          subtitleVariant="monoCaption"
          leading={<IconBox icon={FileLock} />}
        />
      </RowGroup>
      <FeatureList features={SAVING_ADVICE} />
      <BottomActions>
        <Button
          label={saving.isRunning ? 'Saving and checking…' : 'Save to a folder'}
          icon={FolderDown}
          isBusy={saving.isRunning}
          onPress={saving.run}
        />
        <Button
          label="Send to another app"
          icon={Share}
          variant="neutral"
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
        {kit.fileSaveStatus === 'unsaved' && (
          <Button
            label="I have already saved it"
            variant="text"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </BottomActions>
      {isConfirming && (
        <ConfirmDialog
          icon={FileLock}
          title="Was the file saved?"
          message="Hearthfile can’t see inside other apps. Please check that the file arrived."
          confirmLabel="Yes, it’s saved"
          cancelLabel="Not yet"
          onConfirm={confirmation.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollContent>
  );
}

export default function SaveKitScreen(): ReactNode {
  return <LatestKitScreen title="Save the file" content={SaveKitContent} />;
}
