import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';

import { CodeScanner } from '../../components/keyEntry/CodeScanner';
import { Button } from '../../components/primitives/Button';
import { StepHeading } from '../../components/primitives/Progress';
import { Screen, ScrollContent } from '../../components/primitives/Screen';
import { RecipientHeader } from '../../components/recipient/RecipientHeader';
import { usePlatform } from '../../contexts/PlatformContext';
import { parseCardText } from '../../kit/card';
import { KitError } from '../../kit/errors';
import { describeError, type ErrorDescription } from '../../services/describeError';
import { describeKitFailure } from '../../services/recipient/describeKitFailure';
import { enterCard } from '../../services/recipient/enterCard';

export default function ScanCardScreen(): ReactNode {
  const { crypto } = usePlatform();

  function handleScan(text: string): ErrorDescription | null {
    try {
      enterCard(crypto, parseCardText(text));
    } catch (error) {
      return error instanceof KitError
        ? describeKitFailure(error.failure, null)
        : describeError(error);
    }
    router.navigate('/pick-file');
    return null;
  }

  return (
    <Screen
      header={<RecipientHeader />}
      footer={
        <Button
          label="Type the key instead"
          icon={Keyboard}
          variant="neutral"
          onPress={() => router.navigate('/type-key')}
        />
      }
    >
      <ScrollContent bottomClearance={0}>
        <StepHeading
          stepIndex={0}
          stepCount={2}
          stepName="The card"
          title="Scan the printed card"
          description="Hold your phone over the square code."
        />
        <CodeScanner onScan={handleScan} />
      </ScrollContent>
    </Screen>
  );
}
