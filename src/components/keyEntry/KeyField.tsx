import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '../../constants/typography';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { formatKeyGroups, inspectKeyText } from '../../kit/keyText';
import { Button } from '../primitives/Button';
import { TextField } from '../primitives/TextField';

const DIGITS_PER_LINE = 16;
/** The field's padding and border. */
const FRAME_HEIGHT = 26;

export const KEY_INPUT_PROPS: TextInputProps = {
  enterKeyHint: 'done',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  // Android keyboards learn nothing from a password field.
  keyboardType: Platform.select({ android: 'visible-password', ios: 'ascii-capable' }),
};

/** Returns what is wrong with a typed key, or undefined when it is complete. */
export function describeKeyProblem(text: string, expectedDigitCount: number): string | undefined {
  const { digitCount, invalidCharacter } = inspectKeyText(text);
  if (invalidCharacter !== null)
    return `“${invalidCharacter}” can’t be in a key. It uses only 0 to 9 and A to F.`;
  if (digitCount === expectedDigitCount) return undefined;
  return `A key has ${expectedDigitCount} characters. This one has ${digitCount}.`;
}

export interface KeyFieldProps {
  value: string;
  expectedDigitCount: number;
  onChangeText(text: string): void;
}

export function KeyField({ value, expectedDigitCount, onChangeText }: KeyFieldProps): ReactNode {
  const { clipboard } = usePlatform();
  const { digitCount, invalidCharacter } = inspectKeyText(value);
  const lineCount = Math.ceil(expectedDigitCount / DIGITS_PER_LINE);
  const pasting = useAction(async () =>
    onChangeText(formatKeyGroups(await clipboard.getText()) || value),
  );

  // Regrouping during a correction in the middle would move the cursor to the end.
  function handleChange(text: string): void {
    const isEditAtEnd = text.startsWith(value) || value.startsWith(text);
    onChangeText(isEditAtEnd ? formatKeyGroups(text) : text);
  }

  return (
    <>
      <TextField
        {...KEY_INPUT_PROPS}
        label="Key"
        value={value}
        hint={`${digitCount} of ${expectedDigitCount} characters`}
        error={
          invalidCharacter !== null || digitCount > expectedDigitCount
            ? describeKeyProblem(value, expectedDigitCount)
            : undefined
        }
        onChangeText={handleChange}
        onBlur={() => onChangeText(formatKeyGroups(value))}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        style={[
          TEXT_STYLES.key,
          { minHeight: lineCount * TEXT_STYLES.key.lineHeight + FRAME_HEIGHT },
        ]}
      />
      <Button label="Paste" icon={ClipboardPaste} variant="neutral" onPress={pasting.run} />
    </>
  );
}
