import type { ReactNode } from 'react';

import { useAppData } from '../../hooks/useAppData';
import { Checkbox, type CheckboxProps } from '../primitives/Checkbox';

/** Renders nothing on a phone that has never set up a backup. */
export function DeleteBackupCheckbox(props: Omit<CheckboxProps, 'hint'>): ReactNode {
  const { keyRef } = useAppData().backup;
  return (
    keyRef !== null && (
      <Checkbox
        {...props}
        hint="If you keep it, you can restore it later with your recovery sheet."
      />
    )
  );
}
