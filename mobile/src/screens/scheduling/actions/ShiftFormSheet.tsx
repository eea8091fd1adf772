import type { RouteDefinition, RouteInput } from '@hearthline/contracts/routes';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormSheet } from '../../../components/form/FormSheet';
import type { AppForm } from '../../../components/form/use-app-form';
import { useApiMutation } from '../../../hooks/api';
import { describeVisit, type ShiftSheetProps } from './shift-sheet';

interface ShiftFormSheetProps<
  Route extends RouteDefinition,
  Values extends FieldValues,
  Output,
> extends ShiftSheetProps {
  title: string;
  submitLabel?: string;
  successMessage: string;
  isDestructive?: boolean;
  route: Route;
  form: AppForm<Values, Output>;
  buildInput(values: Output): RouteInput<Route>;
  children: ReactNode;
}

/** A sheet whose form changes one shift, and that closes when the change is saved. */
export function ShiftFormSheet<Route extends RouteDefinition, Values extends FieldValues, Output>({
  shift,
  successMessage,
  route,
  form,
  buildInput,
  ...sheetProps
}: ShiftFormSheetProps<Route, Values, Output>): ReactNode {
  const mutation = useApiMutation(route, {
    successMessage,
    onSuccess: sheetProps.onDismiss,
    onError: form.showServerError,
  });
  return (
    <FormSheet
      {...sheetProps}
      subtitle={describeVisit(shift)}
      isDirty={form.formState.isDirty}
      isPending={mutation.isPending}
      onSubmit={form.handleSubmit((values) => mutation.submit(buildInput(values)))}
    />
  );
}
