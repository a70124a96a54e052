import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../src/platform/views';

export function BrowserDatePicker({
  value,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      min="1900-01-01"
      max="9999-12-31"
      autoFocus
      onChange={({ target }) =>
        target.value !== '' && target.validity.valid && onChange(target.value)
      }
      style={{
        colorScheme,
        font: '16px Archivo_500Medium',
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 10,
      }}
    />
  );
}
