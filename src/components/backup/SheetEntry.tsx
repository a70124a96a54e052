import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { inspectKeyText, KEY_DIGIT_COUNT } from '../../kit/keyText';
import { parseRecoveryKey, RECOVERY_KEY_DIGIT_COUNT } from '../../services/backup/recoveryKey';
import type { ErrorDescription } from '../../services/describeError';
import { describeKeyProblem } from '../keyEntry/KeyField';
import { KeyFormScreen } from '../keyEntry/KeyFormScreen';
import { ScanScreen } from '../keyEntry/ScanScreen';
import { StackHeader } from '../primitives/Headers';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';

const HEADER_TITLE = 'Restore a backup';
const FIND_SHEET_ADVICE = 'Look for a page headed “Backup recovery sheet”.';

function describeScannedText(text: string): ErrorDescription {
  return inspectKeyText(text).key
    ? {
        title: 'This is a Family Kit card',
        advice: `It opens a kit file, not a backup. ${FIND_SHEET_ADVICE}`,
      }
    : {
        title: 'This isn’t a recovery sheet',
        advice: `That code is for something else. ${FIND_SHEET_ADVICE}`,
      };
}

function describeTypedText(text: string): ErrorDescription {
  if (inspectKeyText(text).key) {
    return {
      title: 'This may be a Family Kit card',
      advice: `A card’s key has ${KEY_DIGIT_COUNT} characters and can’t restore a backup. A recovery sheet’s has ${RECOVERY_KEY_DIGIT_COUNT}, on three lines.`,
    };
  }
  return {
    title: 'Check the key',
    advice:
      describeKeyProblem(text, RECOVERY_KEY_DIGIT_COUNT) ??
      'At least one character is different from the sheet. Compare them group by group.',
  };
}

export interface SheetForm {
  isTyping: boolean;
  keyText: string;
  /** True once a key has been entered. Only the lock then brings this form back. */
  wasSubmitted: boolean;
}

export const EMPTY_SHEET_FORM: SheetForm = { isTyping: false, keyText: '', wasSubmitted: false };

interface SheetEntryProps {
  form: SheetForm;
  onChangeForm(form: SheetForm): void;
  onEnterKey(backupKey: Uint8Array): void;
}

export function SheetEntry({ form, onChangeForm, onEnterKey }: SheetEntryProps): ReactNode {
  const { billing, crypto } = usePlatform();

  function tryEnterKey(text: string): boolean {
    const backupKey = parseRecoveryKey(crypto, text);
    if (backupKey) onEnterKey(backupKey);
    return backupKey !== null;
  }

  if (form.isTyping) {
    return (
      <KeyFormScreen
        header={
          <StackHeader
            title={HEADER_TITLE}
            onBack={() => onChangeForm({ ...form, isTyping: false })}
          />
        }
        value={form.keyText}
        expectedDigitCount={RECOVERY_KEY_DIGIT_COUNT}
        onChangeText={(keyText) => onChangeForm({ ...form, keyText })}
        onSubmit={(text) => (tryEnterKey(text) ? null : describeTypedText(text))}
      >
        <Text role="heading" variant="title">
          Type the recovery key
        </Text>
        <Text color="muted">
          It is the three lines under the square code. Spaces and capitals don’t matter.
        </Text>
      </KeyFormScreen>
    );
  }
  return (
    <ScanScreen
      header={<StackHeader title={HEADER_TITLE} />}
      onScan={(text) => (tryEnterKey(text) ? null : describeScannedText(text))}
      onTypeKey={() => onChangeForm({ ...form, isTyping: true })}
    >
      <Text role="heading" variant="title">
        Scan your recovery sheet
      </Text>
      <Text color="muted">{`Use the same account with ${billing.storeName} as before. Backup then carries on for every vault on this phone.`}</Text>
      {form.wasSubmitted && (
        <Notice
          title="Hearthfile locked during the restore"
          advice="Scan the sheet again, and keep the app open until it finishes."
        />
      )}
    </ScanScreen>
  );
}
