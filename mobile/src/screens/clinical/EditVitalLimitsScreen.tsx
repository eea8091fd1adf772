import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import {
  DEFAULT_VITAL_THRESHOLDS,
  getClientThresholds,
  vitalThresholdsSchema,
  type ThresholdSettings,
  type VitalThresholds,
} from '@hearthline/contracts/clinical/vitals';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormLayout } from '../../components/form/FormLayout';
import { FormLoader } from '../../components/form/FormLoader';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { goBack } from '../../components/navigation/actions';
import { ActionButton } from '../../components/shared/ActionButton';
import { ContentCard } from '../../components/shared/ContentCard';
import { EqualColumns } from '../../design-system/layout';
import { useApiMutation, useApiQuery } from '../../hooks/api';
import { usePersonList } from '../../hooks/people';
import { parseNumberText } from './number-text';
import { COMPARISON_LABELS, LIMIT_GROUPS } from './vital-limit-groups';

const TITLE = 'Edit Limits';

const formSchema = z
  .record(z.string(), z.string().transform(parseNumberText))
  .pipe(vitalThresholdsSchema);

function toFormValues(thresholds: VitalThresholds): Record<string, string> {
  return Object.fromEntries(Object.entries(thresholds).map(([key, value]) => [key, String(value)]));
}

interface LimitsFormProps {
  settings: ThresholdSettings;
  /** Undefined edits the agency's limits. */
  clientId: string | undefined;
}

function LimitsForm({ settings, clientId }: LimitsFormProps): ReactNode {
  const clientQuery = usePersonList('client', { id: clientId, limit: 1 }, clientId !== undefined);
  const form = useAppForm(formSchema, toFormValues(getClientThresholds(settings, clientId)));
  const options = {
    successMessage: 'Limits saved',
    onSuccess: goBack,
    onError: form.showServerError,
  };
  const setAgencyLimits = useApiMutation(clinicalRoutes.setAgencyThresholds, options);
  const setClientLimits = useApiMutation(clinicalRoutes.setClientThresholds, options);

  return (
    <FormLayout
      title={TITLE}
      subtitle={clientId ? clientQuery.data?.[0]?.name : 'All clients'}
      isDirty={form.formState.isDirty}
      isPending={setAgencyLimits.isPending || setClientLimits.isPending}
      onSubmit={form.handleSubmit((body) =>
        clientId
          ? setClientLimits.submit({ params: { id: clientId }, body })
          : setAgencyLimits.submit({ body }),
      )}
    >
      {LIMIT_GROUPS.map(({ name, unit, limits }) => (
        <ContentCard key={name} title={name} accessory={unit} gap="sm">
          <EqualColumns>
            {limits.map(({ key, comparison }) => (
              <TextField
                key={key}
                control={form.control}
                name={key}
                label={`Alert ${COMPARISON_LABELS[comparison]}`}
                keyboardType="decimal-pad"
                returnKeyType="done"
              />
            ))}
          </EqualColumns>
        </ContentCard>
      ))}
      <ActionButton
        label={clientId ? 'Use the agency’s limits' : 'Use the standard limits'}
        variant="text"
        icon="restore"
        onPress={() =>
          form.reset(toFormValues(clientId ? settings.agency : DEFAULT_VITAL_THRESHOLDS), {
            keepDefaultValues: true,
          })
        }
      />
    </FormLayout>
  );
}

export function EditVitalLimitsScreen(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const query = useApiQuery(clinicalRoutes.getThresholds, {});
  return (
    <FormLoader title={TITLE} permission="clinical.manage" query={query}>
      {(settings) => <LimitsForm settings={settings} clientId={clientId} />}
    </FormLoader>
  );
}
