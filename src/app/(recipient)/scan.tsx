import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ScanScreen } from '../../components/keyEntry/ScanScreen';
import { StepHeading } from '../../components/primitives/Progress';
import { RecipientHeader } from '../../components/recipient/RecipientHeader';
import { usePlatform } from '../../contexts/PlatformContext';
import { parseCardText } from '../../kit/card';
import { KitError } from '../../kit/errors';
import { SHEET_AS_CARD_DESCRIPTION } from '../../services/backup/errorDescriptions';
import { parseRecoveryKey } from '../../services/backup/recoveryKey';
import { describeError, type ErrorDescription } from '../../services/describeError';
import { describeKitFailure } from '../../services/recipient/describeKitFailure';
import { enterCard } from '../../services/recipient/enterCard';

export default function ScanCardScreen(): ReactNode {
  const { crypto } = usePlatform();

  function handleScan(text: string): ErrorDescription | null {
    if (parseRecoveryKey(crypto, text)) return SHEET_AS_CARD_DESCRIPTION;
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
    <ScanScreen
      header={<RecipientHeader />}
      onScan={handleScan}
      onTypeKey={() => router.navigate('/type-key')}
    >
      <StepHeading
        stepIndex={0}
        stepCount={2}
        stepName="The card"
        title="Scan the printed card"
        description="Hold your phone over the square code."
      />
    </ScanScreen>
  );
}
