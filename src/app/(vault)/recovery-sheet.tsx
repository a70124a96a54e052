import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileKey from 'lucide-react-native/icons/file-key';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { PrintButtons } from '../../components/keyEntry/PrintButtons';
import { Button } from '../../components/primitives/Button';
import { FeatureList } from '../../components/primitives/FeatureList';
import { StackHeader } from '../../components/primitives/Headers';
import { StepHeading } from '../../components/primitives/Progress';
import { BottomActions, Screen, ScrollContent } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { printSheet, saveSheetPdf } from '../../services/backup/recoverySheet';

const FEATURES = [
  {
    icon: FileKey,
    title: 'It is the only way in',
    description:
      'If this phone and the sheet are both lost, nobody can open your backup, not even us.',
  },
  {
    icon: Archive,
    title: 'Keep it away from this phone',
    description:
      'Put it with your papers, or save the PDF where you can reach it without this phone.',
  },
  {
    icon: User,
    title: 'Keep it to yourself',
    description: 'It is not a Family Kit card, and your family doesn’t need it.',
  },
];

export default function RecoverySheetScreen(): ReactNode {
  const platform = usePlatform();
  const { isEnabled } = useAppData().backup;
  const openConfirmation = (): void => router.navigate('/confirm-sheet');
  const onSuccess = isEnabled ? undefined : openConfirmation;
  const printing = useAction(() => printSheet(platform), { onSuccess });
  const saving = useAction(() => saveSheetPdf(platform), {
    successMessage: 'The PDF is saved',
    onSuccess,
  });
  return (
    <Screen header={<StackHeader title={isEnabled ? 'Recovery sheet' : 'Turn on backup'} />}>
      <ScrollContent>
        {isEnabled ? (
          <Text role="heading" variant="title">
            Print another copy
          </Text>
        ) : (
          <StepHeading
            stepIndex={0}
            stepCount={2}
            stepName="The sheet"
            title="Print your recovery sheet"
          />
        )}
        <FeatureList features={FEATURES} />
        <BottomActions>
          <PrintButtons printing={printing} saving={saving} />
          {!isEnabled && (
            <Button label="I already have the sheet" variant="text" onPress={openConfirmation} />
          )}
        </BottomActions>
      </ScrollContent>
    </Screen>
  );
}
