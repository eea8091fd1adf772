import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import {
  requirementBodySchema,
  type Requirement,
} from '@hearthline/contracts/compliance/requirement-schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormLayout } from '../../../components/form/FormLayout';
import { FormLoader } from '../../../components/form/FormLoader';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { goBack, openDrawerScreen } from '../../../components/navigation/actions';
import { ActionButton } from '../../../components/shared/ActionButton';
import { ContentCard } from '../../../components/shared/ContentCard';
import { useFeedback } from '../../../context/feedback';
import { useApiMutation, useApiQuery } from '../../../hooks/api';
import { CATEGORY_OPTIONS, RECURRENCE_OPTIONS } from '../options';

function RequirementForm({ requirement }: { requirement?: Requirement }): ReactNode {
  const { confirmAction } = useFeedback();
  const form = useAppForm(requirementBodySchema, {
    title: requirement?.title ?? '',
    code: requirement?.code ?? '',
    category: requirement?.category ?? 'general',
    recurrence: requirement?.recurrence ?? 'none',
  });
  const { control } = form;
  const mutationOptions = {
    successMessage: 'Requirement saved',
    onSuccess: goBack,
    onError: form.showServerError,
  };
  const create = useApiMutation(requirementRoutes.createRequirement, mutationOptions);
  const update = useApiMutation(requirementRoutes.updateRequirement, mutationOptions);
  const deletion = useApiMutation(requirementRoutes.deleteRequirement, {
    successMessage: 'Requirement deleted',
    onSuccess: () => openDrawerScreen('/requirements'),
  });

  async function confirmDeletion({ id, title }: Requirement): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this requirement?',
      message: `“${title}” will leave your list.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.submit({ params: { id } });
  }

  return (
    <FormLayout
      title={requirement ? 'Edit Requirement' : 'New Requirement'}
      permission="compliance.manage"
      isDirty={form.formState.isDirty}
      isPending={create.isPending || update.isPending || deletion.isPending}
      onSubmit={form.handleSubmit((body) =>
        requirement
          ? update.submit({ params: { id: requirement.id }, body })
          : create.submit({ body }),
      )}
    >
      <ContentCard>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="What the rule requires"
          multiline
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('code')}
        />
        <TextField
          control={control}
          name="code"
          label="Citation"
          hint="A rule number, contract or manual section"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SelectField
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
        <SelectField
          control={control}
          name="recurrence"
          label="Repeats"
          options={RECURRENCE_OPTIONS}
        />
      </ContentCard>
      {requirement?.obligationCount === 0 && (
        <ActionButton
          label="Delete requirement"
          variant="danger"
          requiresConnection
          onPress={() => void confirmDeletion(requirement)}
        />
      )}
    </FormLayout>
  );
}

export function NewRequirementScreen(): ReactNode {
  return <RequirementForm />;
}

export function EditRequirementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(requirementRoutes.getRequirement, { params: { id } });
  return (
    <FormLoader title="Edit Requirement" permission="compliance.manage" query={query}>
      {(requirement) => <RequirementForm requirement={requirement} />}
    </FormLoader>
  );
}
