import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { CATEGORY_IDS, CATEGORY_NAMES } from '../../domain/categories';
import {
  REVIEW_INTERVALS_MONTHS,
  type DocumentFields,
  type DocumentForm,
} from '../../domain/documents';
import { ChipGroup, SegmentedControl } from '../primitives/Choices';
import { Field } from '../primitives/Field';
import { FormTextField } from '../primitives/FormTextField';
import { ExpiryDateField } from './ExpiryDateField';

const CATEGORY_OPTIONS = CATEGORY_IDS.map((value) => ({ value, label: CATEGORY_NAMES[value] }));
const REVIEW_OPTIONS = [
  { value: null, label: 'Never' },
  ...REVIEW_INTERVALS_MONTHS.map((value) => ({ value, label: `${value} months` })),
];

interface DocumentFormFieldsProps {
  control: Control<DocumentForm, unknown, DocumentFields>;
}

export function DocumentFormFields({ control }: DocumentFormFieldsProps): ReactNode {
  const category = useController({ control, name: 'category' });
  const expiryDate = useController({ control, name: 'expiryDate' });
  const reviewInterval = useController({ control, name: 'reviewIntervalMonths' });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" enterKeyHint="done" />
      <Field label="Category" error={category.fieldState.error?.message}>
        <ChipGroup
          accessibilityLabel="Category"
          options={CATEGORY_OPTIONS}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
      <ExpiryDateField
        value={expiryDate.field.value}
        error={expiryDate.fieldState.error?.message}
        onChange={expiryDate.field.onChange}
      />
      <Field label="Remind me to review">
        <SegmentedControl
          accessibilityLabel="Remind me to review"
          options={REVIEW_OPTIONS}
          value={reviewInterval.field.value}
          onChange={reviewInterval.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="originalLocation"
        label="Where the original is kept"
        hint="Courts and banks often ask for the original."
        enterKeyHint="done"
      />
      <FormTextField control={control} name="notes" label="Notes" multiline scrollEnabled={false} />
    </>
  );
}
