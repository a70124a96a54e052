import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';

import { KEY_INPUT_PROPS } from '../../components/keyEntry/KeyField';
import { Button } from '../../components/primitives/Button';
import { StackHeader } from '../../components/primitives/Headers';
import { StepHeading } from '../../components/primitives/Progress';
import { Screen, ScrollContent } from '../../components/primitives/Screen';
import { TextField } from '../../components/primitives/TextField';
import { TEXT_STYLES } from '../../constants/typography';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { CONFIRMATION_DIGIT_COUNT } from '../../services/backup/recoveryKey';
import { confirmSheet } from '../../services/backup/recoverySheet';

export default function ConfirmSheetScreen(): ReactNode {
  const platform = usePlatform();
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const confirmation = useAction(() => confirmSheet(platform, text), {
    onSuccess: (isConfirmed) =>
      isConfirmed ? router.dismissTo('/encrypted-backup') : setRefusedText(text),
  });
  return (
    <Screen
      header={<StackHeader title="Turn on backup" />}
      footer={
        <Button
          label="Start backing up"
          icon={CloudUpload}
          isBusy={confirmation.isRunning}
          onPress={confirmation.run}
        />
      }
    >
      <ScrollContent>
        <StepHeading
          stepIndex={1}
          stepCount={2}
          stepName="The check"
          title="Check your sheet"
          description="Type the first two groups of the recovery key, under the square code."
        />
        <TextField
          {...KEY_INPUT_PROPS}
          label={`First ${CONFIRMATION_DIGIT_COUNT} characters`}
          value={text}
          error={
            text === refusedText
              ? 'That doesn’t match. Check it, or go back and print the sheet again.'
              : undefined
          }
          onChangeText={setText}
          onSubmitEditing={() => confirmation.run()}
          style={{ ...TEXT_STYLES.key, lineHeight: undefined }}
        />
      </ScrollContent>
    </Screen>
  );
}
