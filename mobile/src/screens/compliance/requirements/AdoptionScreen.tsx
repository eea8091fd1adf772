import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import {
  adoptionBodySchema,
  MAX_ADOPTION_COUNT,
  type Requirement,
} from '@hearthline/contracts/compliance/requirement-schemas';
import { RECURRENCE_LABELS } from '@hearthline/contracts/compliance/vocabulary';
import { formatCount } from '@hearthline/contracts/format';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormLayout } from '../../../components/form/FormLayout';
import { FormLoader } from '../../../components/form/FormLoader';
import { SwitchField } from '../../../components/form/SwitchField';
import { useAppForm } from '../../../components/form/use-app-form';
import { openDrawerScreen } from '../../../components/navigation/actions';
import { ContentCard, RowGroup } from '../../../components/shared/ContentCard';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../../components/shared/ScreenScroll';
import { SkeletonRows } from '../../../components/shared/Skeleton';
import { StateMessage } from '../../../components/shared/StateMessage';
import { useAccount } from '../../../context/account';
import { AppText } from '../../../design-system/AppText';
import { Column } from '../../../design-system/layout';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiMutation, useApiQuery } from '../../../hooks/api';
import { OwnerField } from '../obligations/OwnerField';

const TITLE = 'Recurring Deadlines';

/** The form has one entry per requirement, and the request only those that are turned on. */
const formSchema = adoptionBodySchema.extend({
  items: z
    .array(
      z.discriminatedUnion('isSelected', [
        adoptionBodySchema.shape.items.element.extend({ isSelected: z.literal(true) }),
        z.object({ isSelected: z.literal(false), requirementId: z.string(), dueDate: z.string() }),
      ]),
    )
    .transform((items) => items.filter((item) => item.isSelected)),
});

function AdoptionForm({ initialRequirements }: { initialRequirements: Requirement[] }): ReactNode {
  // Fixed on mount, because the form's entries correspond to these by index.
  const [requirements] = useState(initialRequirements);
  const { user } = useAccount();
  const form = useAppForm(formSchema, {
    ownerId: user.id,
    items: requirements.map(({ id }) => ({
      requirementId: id,
      dueDate: '',
      isSelected: false as const,
    })),
  });
  const { control } = form;
  const items = useWatch({ control, name: 'items' });
  const selectedCount = items.filter((item) => item.isSelected).length;
  const adopt = useApiMutation(requirementRoutes.adoptRequirements, {
    successMessage: ({ createdCount }) => `${formatCount(createdCount, 'obligation')} added`,
    onSuccess: () => openDrawerScreen('/obligations'),
  });

  if (requirements.length === 0) {
    return (
      <ScreenLayout title={TITLE}>
        <ScreenScroll>
          <StateMessage
            icon="calendar-check-outline"
            hue={STATUS_HUES.done}
            title="All set"
            hint="Every recurring agency-wide requirement has an obligation."
            action={{
              label: 'See obligations',
              variant: 'tonal',
              onPress: () => openDrawerScreen('/obligations'),
            }}
          />
        </ScreenScroll>
      </ScreenLayout>
    );
  }
  return (
    <FormLayout
      title={TITLE}
      subtitle={`${selectedCount} of ${requirements.length} turned on`}
      submitLabel="Add obligations"
      isDirty={form.formState.isDirty}
      isPending={adopt.isPending}
      onSubmit={form.handleSubmit((body) => adopt.submit({ body }), form.showValidationError)}
    >
      <ContentCard>
        <AppText color="secondary">
          Turn on the ones that apply to you, and give each its first due date. They repeat from
          there.
        </AppText>
        <OwnerField control={control} name="ownerId" />
      </ContentCard>
      <RowGroup>
        {requirements.map(({ id, title, code, recurrence }, index) => (
          <Column key={id} gap="md" padding="lg">
            <SwitchField
              control={control}
              name={`items.${index}.isSelected`}
              label={title}
              hint={`${code} · ${RECURRENCE_LABELS[recurrence]}`}
            />
            {items[index]?.isSelected && (
              <DateTimeField
                control={control}
                name={`items.${index}.dueDate`}
                mode="date"
                label="First due date"
              />
            )}
          </Column>
        ))}
      </RowGroup>
    </FormLayout>
  );
}

export function AdoptionScreen(): ReactNode {
  const query = useApiQuery(requirementRoutes.listRequirements, {
    query: { filter: 'adoptable', limit: MAX_ADOPTION_COUNT },
  });
  return (
    <FormLoader
      title={TITLE}
      permission="compliance.manage"
      skeleton={<SkeletonRows />}
      query={query}
    >
      {({ items }) => <AdoptionForm initialRequirements={items} />}
    </FormLoader>
  );
}
