import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import { licenseTypesBodySchema } from '@hearthline/contracts/compliance/requirement-schemas';
import {
  LICENSE_TYPE_LABELS,
  LICENSE_TYPES,
  type LicenseType,
} from '@hearthline/contracts/compliance/vocabulary';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormLayout } from '../../../components/form/FormLayout';
import { FormLoader } from '../../../components/form/FormLoader';
import { SwitchInput } from '../../../components/form/SwitchField';
import { useAppForm } from '../../../components/form/use-app-form';
import { goBack } from '../../../components/navigation/actions';
import { ContentCard } from '../../../components/shared/ContentCard';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { SkeletonRows } from '../../../components/shared/Skeleton';
import { useApiMutation, useApiQuery } from '../../../hooks/api';

const TITLE = 'License Types';

const LICENSE_TYPE_HINTS: Record<LicenseType, string> = {
  home_care: 'Personal care, companion and homemaker services',
  home_health: 'State-licensed nursing and therapy at home',
  medicare: 'Adds the federal Conditions of Participation',
};

function LicenseTypesForm({ licenseTypes }: { licenseTypes: LicenseType[] }): ReactNode {
  const form = useAppForm(licenseTypesBodySchema, { licenseTypes });
  const { field, fieldState } = useController({ control: form.control, name: 'licenseTypes' });
  const save = useApiMutation(requirementRoutes.setLicenseTypes, {
    successMessage: 'License types saved',
    onSuccess: goBack,
    onError: form.showServerError,
  });

  function setLicenseType(changedType: LicenseType, isHeld: boolean): void {
    field.onChange(
      LICENSE_TYPES.filter((type) => (type === changedType ? isHeld : field.value.includes(type))),
    );
  }

  return (
    <FormLayout
      title={TITLE}
      isDirty={form.formState.isDirty}
      isPending={save.isPending}
      onSubmit={form.handleSubmit((body) => save.submit({ body }))}
    >
      <ContentCard title="What your agency provides" gap="lg">
        {LICENSE_TYPES.map((type) => (
          <SwitchInput
            key={type}
            label={LICENSE_TYPE_LABELS[type]}
            hint={LICENSE_TYPE_HINTS[type]}
            value={field.value.includes(type)}
            onChange={(isHeld) => setLicenseType(type, isHeld)}
          />
        ))}
      </ContentCard>
      {fieldState.error?.message && <NoticeBanner message={fieldState.error.message} />}
      <NoticeBanner
        hue="indigo"
        icon="information-outline"
        message="These decide which rules State Requirements lists. Your obligations stay as they are."
      />
    </FormLayout>
  );
}

export function LicenseTypesScreen(): ReactNode {
  const query = useApiQuery(requirementRoutes.getRequirementSummary, {});
  return (
    <FormLoader
      title={TITLE}
      permission="agency.manage"
      skeleton={<SkeletonRows rowCount={LICENSE_TYPES.length} />}
      query={query}
    >
      {({ licenseTypes }) => <LicenseTypesForm licenseTypes={licenseTypes} />}
    </FormLoader>
  );
}
