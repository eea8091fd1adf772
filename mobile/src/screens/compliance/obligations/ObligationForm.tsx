import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import {
  DEFAULT_REMINDER_DAYS,
  obligationBodySchema,
  reminderDaysTextSchema,
  type Obligation,
} from '@hearthline/contracts/compliance/obligation-schemas';
import type { Requirement } from '@hearthline/contracts/compliance/requirement-schemas';
import { useState, type ReactNode } from 'react';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormLayout } from '../../../components/form/FormLayout';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { goBack } from '../../../components/navigation/actions';
import { ContentCard } from '../../../components/shared/ContentCard';
import { useAccount } from '../../../context/account';
import { useApiMutation } from '../../../hooks/api';
import { CATEGORY_OPTIONS, RECURRENCE_OPTIONS } from '../options';
import { OwnerField } from './OwnerField';
import { RequirementInput } from './RequirementInput';

const formSchema = obligationBodySchema.extend({ reminderDays: reminderDaysTextSchema });

interface ObligationFormProps {
  /** The obligation to edit. Without it, the form creates one. */
  id?: string;
  initialValues?: Partial<Obligation>;
}

export function ObligationForm({ id, initialValues = {} }: ObligationFormProps): ReactNode {
  const { user } = useAccount();
  const [requirementCode, setRequirementCode] = useState(
    initialValues.requirementCode ?? undefined,
  );
  const form = useAppForm(formSchema, {
    title: initialValues.title ?? '',
    dueDate: initialValues.dueDate ?? '',
    recurrence: initialValues.recurrence ?? 'none',
    ownerId: initialValues.ownerId ?? user.id,
    reminderDays: (initialValues.reminderDays ?? DEFAULT_REMINDER_DAYS).join(', '),
    requirementId: initialValues.requirementId ?? null,
    category: initialValues.category ?? 'general',
  });
  const { control } = form;
  const mutationOptions = {
    successMessage: 'Obligation saved',
    onSuccess: goBack,
    onError: form.showServerError,
  };
  const create = useApiMutation(obligationRoutes.createObligation, mutationOptions);
  const update = useApiMutation(obligationRoutes.updateObligation, mutationOptions);

  function linkRequirement(requirement: Requirement | null): void {
    setRequirementCode(requirement?.code);
    form.setValue('requirementId', requirement?.id ?? null, { shouldDirty: true });
    if (requirement && !form.getValues('title'))
      form.setValue('title', requirement.title, { shouldValidate: true });
  }

  return (
    <FormLayout
      title={id ? 'Edit Obligation' : 'New Obligation'}
      permission="compliance.manage"
      isDirty={form.formState.isDirty}
      isPending={create.isPending || update.isPending}
      onSubmit={form.handleSubmit(
        (body) => (id ? update.submit({ params: { id }, body }) : create.submit({ body })),
        form.showValidationError,
      )}
    >
      <ContentCard title="What is due">
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Such as license renewal"
          returnKeyType="done"
        />
        <RequirementInput code={requirementCode} onChange={linkRequirement} />
        {!requirementCode && (
          <SelectField
            control={control}
            name="category"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
        )}
      </ContentCard>
      <ContentCard title="When">
        <DateTimeField
          control={control}
          name="dueDate"
          mode="date"
          label="Due date"
          hint={
            initialValues.status === 'overdue'
              ? 'A later date doesn’t erase the miss from your score.'
              : undefined
          }
        />
        <SelectField
          control={control}
          name="recurrence"
          label="Repeats"
          options={RECURRENCE_OPTIONS}
        />
      </ContentCard>
      <ContentCard title="Who is reminded">
        <OwnerField control={control} name="ownerId" />
        <TextField
          control={control}
          name="reminderDays"
          label="Reminder days"
          hint="Days before the due date, separated by commas. Sent at 8 AM."
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
        />
      </ContentCard>
    </FormLayout>
  );
}
