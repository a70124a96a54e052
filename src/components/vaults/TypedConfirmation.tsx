import { useState, type ReactNode } from 'react';

import { Button } from '../primitives/Button';
import { TextField } from '../primitives/TextField';

const CONFIRMATION_WORD = 'DELETE';

interface TypedConfirmationProps {
  confirmLabel: string;
  isBusy: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The field and buttons of a dialog that destroys data for good. */
export function TypedConfirmation({
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: TypedConfirmationProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={isBusy}
        isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={onConfirm}
      />
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </>
  );
}
