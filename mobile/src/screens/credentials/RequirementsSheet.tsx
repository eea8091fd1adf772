import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import {
  requiredTypesBodySchema,
  type DisciplineRequirements,
} from '@hearthline/contracts/credentials/schemas';
import { createTextSchema } from '@hearthline/contracts/fields';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchInput } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { Column } from '../../design-system/layout';
import { useApiMutation, useApiQuery } from '../../hooks/api';

interface RequirementsSheetProps {
  requirements: DisciplineRequirements;
  onDismiss(): void;
}

const formSchema = requiredTypesBodySchema.extend({ otherType: createTextSchema(100) });

export function RequirementsSheet({
  requirements: { discipline, types },
  onDismiss,
}: RequirementsSheetProps): ReactNode {
  const typesQuery = useApiQuery(credentialRoutes.listTypes, {});
  const form = useAppForm(formSchema, { discipline, types, otherType: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'types' });
  const save = useApiMutation(credentialRoutes.setRequirements, {
    successMessage: 'Requirements saved',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });

  function setRequired(type: string, isRequired: boolean): void {
    field.onChange(
      isRequired ? [...field.value, type] : field.value.filter((other) => other !== type),
    );
  }

  return (
    <FormSheet
      title={`Required for ${discipline}`}
      subtitle={`${field.value.length} selected`}
      isDirty={form.formState.isDirty}
      isPending={save.isPending}
      onSubmit={form.handleSubmit((values) =>
        save.submit({
          body: { discipline, types: [...values.types, values.otherType].filter(Boolean) },
        }),
      )}
      onDismiss={onDismiss}
    >
      <QueryBoundary isCompact query={typesQuery} skeleton={<SkeletonRows />}>
        {({ items }) => (
          <Column>
            {items.map((type) => (
              <SwitchInput
                key={type}
                label={type}
                value={field.value.includes(type)}
                onChange={(isRequired) => setRequired(type, isRequired)}
              />
            ))}
          </Column>
        )}
      </QueryBoundary>
      <TextField
        control={form.control}
        name="otherType"
        label="Another required type"
        placeholder="Dementia training, for example"
        returnKeyType="done"
      />
      {fieldState.error?.message ? <NoticeBanner message={fieldState.error.message} /> : null}
    </FormSheet>
  );
}
