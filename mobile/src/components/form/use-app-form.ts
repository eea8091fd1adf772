import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useFeedback } from '../../context/feedback';
import { ApiError } from '../../services/api-client';
import { playResultHaptic } from '../../services/haptics';

/** Binds a field component to a form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export type AppForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output> & {
  /** For a mutation's `onError`: shows the error under its field, or else in a snackbar. */
  showServerError(error: Error): void;
  /**
   * For `handleSubmit`'s `onInvalid` in a form that scrolls. A picker takes no focus, so its error
   * can be out of view.
   */
  showValidationError(): void;
};

/** A form validated by a schema from contracts, so that its rules are the server's. */
export function useAppForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
): AppForm<Values, Output> {
  const { showError } = useFeedback();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showServerError(error: Error): void {
    const field = error instanceof ApiError ? error.field : undefined;
    if (field && get(form.getValues(), field) !== undefined) {
      playResultHaptic('error');
      form.setError(field as FieldPath<Values>, { message: error.message }, { shouldFocus: true });
    } else {
      showError(error.message);
    }
  }
  return {
    ...form,
    showServerError,
    showValidationError: () => showError('Check the highlighted fields'),
  };
}
