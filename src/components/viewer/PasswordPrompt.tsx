import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';
import { ViewerNotice } from './ViewerNotice';

interface PasswordPromptProps {
  hint?: string;
  isBusy: boolean;
  isIncorrect: boolean;
  onSubmit(password: string): void;
}

export function PasswordPrompt({
  hint,
  isBusy,
  isIncorrect,
  onSubmit,
}: PasswordPromptProps): ReactNode {
  const [password, setPassword] = useState('');
  const canSubmit = password !== '' && !isBusy;

  function submitPassword(): void {
    if (canSubmit) onSubmit(password);
  }

  return (
    <ViewerNotice icon={Lock} title="This PDF has a password">
      <TextField
        label="Password"
        error={isIncorrect ? 'That password is not right. Try again.' : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
      />
      <Button
        label="Open PDF"
        isCompact
        isBusy={isBusy}
        isDisabled={!canSubmit}
        onPress={submitPassword}
      />
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </ViewerNotice>
  );
}
