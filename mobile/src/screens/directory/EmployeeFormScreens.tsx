import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import { employeeBodySchema, type EmployeeDetail } from '@hearthline/contracts/directory/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormLayout } from '../../components/form/FormLayout';
import { FormLoader } from '../../components/form/FormLoader';
import { OpenSelectField } from '../../components/form/OpenSelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { goBack } from '../../components/navigation/actions';
import { ContentCard } from '../../components/shared/ContentCard';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiMutation, useApiQuery } from '../../hooks/api';

const COMMON_DISCIPLINES = [
  'RN',
  'LPN',
  'LVN',
  'CNA',
  'HHA',
  'PCA',
  'PT',
  'OT',
  'SLP',
  'MSW',
  'Office',
];
const READ_ONLY_PROPS = { disabled: true, hint: 'Read-only: synced from your agency’s system' };

function EmployeeForm({ employee }: { employee?: EmployeeDetail }): ReactNode {
  const agencyDisciplines = useApiQuery(directoryRoutes.getSummary, {}).data?.disciplines ?? [];
  const readOnlyFields = employee?.readOnlyFields ?? [];
  const isSynced = readOnlyFields.length > 0;
  // A synced value is neither validated nor sent: the source's rules may be looser than this form's.
  const readOnlyMask = Object.fromEntries(readOnlyFields.map((field) => [field, true])) as object;
  const form = useAppForm(employeeBodySchema.omit(readOnlyMask), {
    name: employee?.name ?? '',
    discipline: employee?.discipline ?? '',
    phone: employee?.phone ?? '',
    email: employee?.email ?? '',
    active: employee?.active ?? true,
  });
  const { control } = form;
  const create = useApiMutation(directoryRoutes.createEmployee, {
    successMessage: 'Employee added',
    onSuccess: ({ id }) => router.replace(`/employees/${id}`),
    onError: form.showServerError,
  });
  const update = useApiMutation(directoryRoutes.updateEmployee, {
    successMessage: 'Employee saved',
    onSuccess: goBack,
    onError: form.showServerError,
  });

  return (
    <FormLayout
      title={employee ? 'Edit Employee' : 'Add Employee'}
      subtitle={employee?.name}
      permission="directory.edit"
      isDirty={form.formState.isDirty}
      isPending={create.isPending || update.isPending}
      onSubmit={form.handleSubmit((body) =>
        employee ? update.submit({ params: { id: employee.id }, body }) : create.submit({ body }),
      )}
    >
      {!isSynced && (
        <ContentCard title="Profile">
          <TextField
            control={control}
            name="name"
            label="Full name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <OpenSelectField
            control={control}
            name="discipline"
            label="Discipline"
            otherLabel="Other discipline"
            suggestions={[...COMMON_DISCIPLINES, ...agencyDisciplines]}
          />
          {employee && (
            <SwitchField
              control={control}
              name="active"
              label="Active"
              hint="Inactive employees aren’t offered for shifts and get no credential alerts."
            />
          )}
        </ContentCard>
      )}
      <ContentCard title="Contact">
        <TextField
          control={control}
          name="phone"
          label="Phone (optional)"
          keyboardType="phone-pad"
          autoComplete="off"
          returnKeyType="done"
          {...(readOnlyFields.includes('phone') && READ_ONLY_PROPS)}
        />
        <TextField
          control={control}
          name="email"
          label="Email (optional)"
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          {...(readOnlyFields.includes('email') && READ_ONLY_PROPS)}
        />
      </ContentCard>
      {isSynced && (
        <NoticeBanner
          hue={STATUS_HUES.read_only}
          icon="lock-outline"
          message="Name, discipline and status are synced from your agency’s system. Change them there."
        />
      )}
    </FormLayout>
  );
}

export function NewEmployeeScreen(): ReactNode {
  return <EmployeeForm />;
}

export function EditEmployeeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(directoryRoutes.getEmployee, { params: { id } });
  return (
    <FormLoader title="Edit Employee" permission="directory.edit" query={query}>
      {(employee) => <EmployeeForm employee={employee} />}
    </FormLoader>
  );
}
