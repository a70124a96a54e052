import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form that checks each field against `schema` as it is typed. */
export function useValidatedForm<Form extends FieldValues, Fields>(
  schema: z.ZodType<Fields, Form>,
  defaultValues: DefaultValues<Form>,
): UseFormReturn<Form, unknown, Fields> {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onChange',
    shouldFocusError: false,
  });
}
