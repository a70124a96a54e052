import { Redirect, router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactNode } from 'react';

import { Button } from '../../components/primitives/Button';
import { RowGroup } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { Notice } from '../../components/primitives/Notice';
import { StepHeading } from '../../components/primitives/Progress';
import { Screen, ScrollContent } from '../../components/primitives/Screen';
import { StatusIcon } from '../../components/primitives/StatusIcon';
import { OpeningStatus } from '../../components/recipient/OpeningStatus';
import { RecipientHeader } from '../../components/recipient/RecipientHeader';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useLayout';
import { formatShortKitId } from '../../kit/identity';
import { pickAndOpenKitFile, releaseKitFile } from '../../services/recipient/openKitFile';
import { useOpenedKitStore } from '../../store/openedKitStore';

function FileActions({ isKeyTyped }: { isKeyTyped: boolean }): ReactNode {
  const platform = usePlatform();
  const opening = useOpenedKitStore((state) => state.opening);
  const picking = useAction(() => pickAndOpenKitFile(platform));
  if (opening.status === 'copying' || opening.status === 'verifying') {
    return <Button label="Cancel" variant="neutral" onPress={() => releaseKitFile(platform)} />;
  }

  const hasFailed = opening.status === 'failed';
  const isKeySuspect = isKeyTyped && hasFailed && opening.failure.code === 'wrong_key';
  return (
    <>
      <Button
        label={hasFailed ? 'Choose another file' : 'Choose the file'}
        variant={isKeySuspect ? 'neutral' : 'primary'}
        icon={FolderOpen}
        isBusy={picking.isRunning}
        onPress={picking.run}
      />
      <Button
        label={isKeyTyped ? 'Check the key' : 'Scan another card'}
        variant={isKeySuspect ? 'primary' : 'neutral'}
        onPress={() => router.dismissTo(isKeyTyped ? '/type-key' : '/scan')}
      />
    </>
  );
}

export default function PickFileScreen(): ReactNode {
  const card = useOpenedKitStore((state) => state.card);
  const status = useOpenedKitStore((state) => state.opening.status);
  const isLargeText = useIsLargeText();
  if (!card) return <Redirect href="/scan" />;

  const { kitId } = card;
  // Large text would push the status out of sight, so it comes first, and each one scrolls to the top.
  return (
    <Screen header={<RecipientHeader />} footer={<FileActions isKeyTyped={kitId === null} />}>
      <ScrollContent key={status}>
        {isLargeText && <OpeningStatus />}
        <StepHeading
          stepIndex={1}
          stepCount={2}
          stepName="The file"
          title="Now choose the kit file"
          description="Its name ends in .afterme. The card may say where it is kept, such as a USB drive or a cloud drive."
        />
        <RowGroup>
          <ListRow
            title={kitId === null ? 'Key typed' : 'Card scanned'}
            subtitle={kitId === null ? undefined : `Kit ${formatShortKitId(kitId)}`}
            subtitleVariant="monoCaption"
            leading={<StatusIcon status="done" />}
          />
        </RowGroup>
        {!isLargeText && <OpeningStatus />}
        {status === 'idle' && (
          <Notice
            tone="primary"
            icon={Usb}
            title="Is it on a USB drive?"
            advice="Plug the drive into this phone, with an adapter if needed. Or use a computer to send the file to yourself, then save it on this phone."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
