import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { describeKeyProblem, KeyField } from '../../components/keyEntry/KeyField';
import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { StepHeading } from '../../components/primitives/Progress';
import { Screen, ScrollContent } from '../../components/primitives/Screen';
import { RecipientHeader } from '../../components/recipient/RecipientHeader';
import { usePlatform } from '../../contexts/PlatformContext';
import { parseCardText } from '../../kit/card';
import { FOREIGN_CODE_DESCRIPTION } from '../../services/recipient/describeKitFailure';
import { enterCard } from '../../services/recipient/enterCard';
import { useOpenedKitStore } from '../../store/openedKitStore';

export default function TypeKeyScreen(): ReactNode {
  const { crypto } = usePlatform();
  const keyText = useOpenedKitStore((state) => state.typedKeyText);
  const [problem, setProblem] = useState<string>();

  function changeKeyText(typedKeyText: string): void {
    if (typedKeyText !== keyText) setProblem(undefined);
    useOpenedKitStore.setState({ typedKeyText });
  }

  function submitKey(): void {
    Keyboard.dismiss();
    const keyProblem = describeKeyProblem(keyText);
    setProblem(keyProblem);
    if (keyProblem !== undefined) return;
    enterCard(crypto, parseCardText(keyText));
    router.navigate('/pick-file');
  }

  return (
    <Screen
      header={<RecipientHeader />}
      footer={<Button label="Continue" trailingIcon={ArrowRight} onPress={submitKey} />}
    >
      <ScrollContent>
        <StepHeading
          stepIndex={0}
          stepCount={2}
          stepName="The card"
          title="Type the key"
          description="It is printed under the square code. Spaces and capitals don’t matter."
        />
        {problem !== undefined && (
          <Notice title={FOREIGN_CODE_DESCRIPTION.title} advice={problem} />
        )}
        <KeyField value={keyText} onChangeText={changeKeyText} />
      </ScrollContent>
    </Screen>
  );
}
