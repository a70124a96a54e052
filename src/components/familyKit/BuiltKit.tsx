import { router } from 'expo-router';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Printer from 'lucide-react-native/icons/printer';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useVault } from '../../contexts/VaultContext';
import type { KitRecord } from '../../domain/kitRecords';
import { useAppData } from '../../hooks/useAppData';
import { usePlanGate } from '../../hooks/usePlanGate';
import { startOpeningKit } from '../../services/recipient/openKitFile';
import { formatTimestamp } from '../../utils/format';
import { Button } from '../primitives/Button';
import { RowGroup } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { Notice } from '../primitives/Notice';
import { SectionHeading } from '../primitives/SectionHeading';
import { StatusIcon } from '../primitives/StatusIcon';
import { Text } from '../primitives/Text';
import { describeKitStatus } from './kitStatus';
import { KitSummaryCard } from './KitSummaryCard';

function describeFileStep({ fileSaveStatus, fileDirectory }: KitRecord): string {
  if (fileSaveStatus === 'verified') return 'Saved and checked';
  if (fileSaveStatus === 'confirmed') return 'Saved';
  return fileDirectory === null ? 'Rebuild the kit first' : 'On a USB drive or a cloud drive';
}

interface BuiltKitProps {
  kit: KitRecord;
  hasEarlierKit: boolean;
}

/** The latest kit's status and its hand-over checklist. */
export function BuiltKit({ kit, hasEarlierKit }: BuiltKitProps): ReactNode {
  const platform = usePlatform();
  const { keyRef } = useVault();
  const status = describeKitStatus(kit, useAppData().today);
  const rebuildKit = usePlanGate('kit', () => router.navigate('/kit/rebuild'));

  function startTest(): void {
    startOpeningKit(platform, { kind: 'test', keyRef });
    router.navigate('/scan');
  }

  const steps = [
    {
      title: 'Save the file',
      subtitle: describeFileStep(kit),
      icon: FolderDown,
      isDone: kit.fileSaveStatus !== 'unsaved',
      onPress: () => router.navigate('/kit/save'),
    },
    {
      title: 'Print the card',
      subtitle: 'Keep it apart from the file',
      icon: Printer,
      isDone: kit.cardPrintedAt !== null,
      onPress: () => router.navigate('/kit/card'),
    },
    {
      title: 'Test it',
      subtitle:
        kit.testedAt === null
          ? 'Open the kit as your family would'
          : `Tested ${formatTimestamp(kit.testedAt)}`,
      icon: ScanQrCode,
      isDone: kit.testedAt !== null,
      onPress: startTest,
    },
  ];
  const nextStep = status.needsRebuild ? undefined : steps.find((step) => !step.isDone);

  return (
    <>
      <KitSummaryCard kit={kit} status={status} />
      {status.needsRebuild && <Notice title={status.title} advice={`${status.detail}.`} />}
      {hasEarlierKit && nextStep && (
        <Notice
          tone="primary"
          title="Give out the new card"
          advice="The old card can’t open the new file. Keep the old file until your family has the new card."
        />
      )}
      <View style={styles.heading}>
        <SectionHeading title="Hand it over" />
        <Text
          variant="monoCaption"
          color="muted"
        >{`${steps.filter((step) => step.isDone).length} of ${steps.length} done`}</Text>
      </View>
      <RowGroup>
        {steps.map(({ title, subtitle, isDone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            accessibilityLabel={`${title}, ${isDone ? 'done' : 'to do'}, ${subtitle}`}
            leading={<StatusIcon status={isDone ? 'done' : 'waiting'} />}
            onPress={onPress}
          />
        ))}
      </RowGroup>
      {nextStep && (
        <Button label={nextStep.title} icon={nextStep.icon} onPress={nextStep.onPress} />
      )}
      <Button
        label="Rebuild kit"
        variant={status.needsRebuild ? 'primary' : 'neutral'}
        onPress={rebuildKit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
