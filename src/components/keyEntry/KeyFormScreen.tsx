import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { ErrorDescription } from '../../services/describeError';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { Screen, ScrollContent } from '../primitives/Screen';
import { KeyField, type KeyFieldProps } from './KeyField';

interface KeyFormScreenProps extends KeyFieldProps {
  header: ReactNode;
  /** Returns why the key is refused, or null to accept it. */
  onSubmit(text: string): ErrorDescription | null;
  /** The instructions above the field. */
  children: ReactNode;
}

export function KeyFormScreen({
  header,
  onSubmit,
  children,
  ...field
}: KeyFormScreenProps): ReactNode {
  const [refusal, setRefusal] = useState<ErrorDescription | null>(null);

  function changeText(text: string): void {
    if (text !== field.value) setRefusal(null);
    field.onChangeText(text);
  }

  function submitKey(): void {
    Keyboard.dismiss();
    setRefusal(onSubmit(field.value));
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Continue" trailingIcon={ArrowRight} onPress={submitKey} />}
    >
      <ScrollContent>
        {children}
        {refusal && <Notice {...refusal} />}
        <KeyField {...field} onChangeText={changeText} />
      </ScrollContent>
    </Screen>
  );
}
