import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TEXT_STYLES } from '../../constants/typography';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { formatKeyGroups, inspectKeyText, KEY_DIGIT_COUNT } from '../../kit/keyText';
import { Button } from '../primitives/Button';
import { TextField } from '../primitives/TextField';

/** Returns what is wrong with a typed key, or undefined when it is complete. */
export function describeKeyProblem(text: string): string | undefined {
  const { digitCount, invalidCharacter, key } = inspectKeyText(text);
  if (invalidCharacter !== null)
    return `“${invalidCharacter}” can’t be in a key. It uses only 0 to 9 and A to F.`;
  return key ? undefined : `A key has ${KEY_DIGIT_COUNT} characters. This one has ${digitCount}.`;
}

interface KeyFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function KeyField({ value, onChangeText }: KeyFieldProps): ReactNode {
  const { clipboard } = usePlatform();
  const { digitCount, invalidCharacter } = inspectKeyText(value);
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
        label="Key"
        value={value}
        hint={`${digitCount} of ${KEY_DIGIT_COUNT} characters`}
        error={
          invalidCharacter !== null || digitCount > KEY_DIGIT_COUNT
            ? describeKeyProblem(value)
            : undefined
        }
        onChangeText={handleChange}
        onBlur={() => onChangeText(formatKeyGroups(value))}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        // Android keyboards learn nothing from a password field.
        keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
        style={styles.input}
      />
      <Button label="Paste" icon={ClipboardPaste} variant="neutral" onPress={pasting.run} />
    </>
  );
}

const styles = StyleSheet.create({ input: { ...TEXT_STYLES.key, minHeight: 162 } });
