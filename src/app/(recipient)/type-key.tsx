import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeKeyProblem } from '../../components/keyEntry/KeyField';
import { KeyFormScreen } from '../../components/keyEntry/KeyFormScreen';
import { StepHeading } from '../../components/primitives/Progress';
import { RecipientHeader } from '../../components/recipient/RecipientHeader';
import { usePlatform } from '../../contexts/PlatformContext';
import { parseCardText } from '../../kit/card';
import { KEY_DIGIT_COUNT } from '../../kit/keyText';
import { SHEET_AS_CARD_DESCRIPTION } from '../../services/backup/errorDescriptions';
import { parseRecoveryKey } from '../../services/backup/recoveryKey';
import type { ErrorDescription } from '../../services/describeError';
import { FOREIGN_CODE_DESCRIPTION } from '../../services/recipient/describeKitFailure';
import { enterCard } from '../../services/recipient/enterCard';
import { useOpenedKitStore } from '../../store/openedKitStore';

export default function TypeKeyScreen(): ReactNode {
  const { crypto } = usePlatform();
  const keyText = useOpenedKitStore((state) => state.typedKeyText);

  function submitKey(text: string): ErrorDescription | null {
    if (parseRecoveryKey(crypto, text)) return SHEET_AS_CARD_DESCRIPTION;
    const problem = describeKeyProblem(text, KEY_DIGIT_COUNT);
    if (problem !== undefined) return { title: FOREIGN_CODE_DESCRIPTION.title, advice: problem };
    enterCard(crypto, parseCardText(text));
    router.navigate('/pick-file');
    return null;
  }

  return (
    <KeyFormScreen
      header={<RecipientHeader />}
      value={keyText}
      expectedDigitCount={KEY_DIGIT_COUNT}
      onChangeText={(typedKeyText) => useOpenedKitStore.setState({ typedKeyText })}
      onSubmit={submitKey}
    >
      <StepHeading
        stepIndex={0}
        stepCount={2}
        stepName="The card"
        title="Type the key"
        description="It is printed under the square code. Spaces and capitals don’t matter."
      />
    </KeyFormScreen>
  );
}
