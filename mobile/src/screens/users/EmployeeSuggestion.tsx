import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import type { Employee } from '@hearthline/contracts/directory/schemas';
import { emailSchema } from '@hearthline/contracts/fields';
import { formatEmployeeName } from '@hearthline/contracts/format';
import type { NewUser } from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { useApiList } from '../../hooks/api';
import { playSelectionHaptic } from '../../services/haptics';

function useEmployeeByEmail(emailText: string): Employee | undefined {
  const email = emailSchema.safeParse(emailText).data;
  const { data } = useApiList(
    directoryRoutes.listEmployees,
    { query: { status: 'active', email } },
    { enabled: email !== undefined },
  );
  // While a new address loads, `data` can still be the previous result.
  return data?.find((employee) => email !== undefined && employee.email?.toLowerCase() === email);
}

/** Offers to link the employee who has the email address of the enclosing `FormProvider`. */
export function EmployeeSuggestion(): ReactNode {
  const { control, getValues, setValue } = useFormContext<NewUser>();
  const [email, employeeId] = useWatch({ control, name: ['email', 'employeeId'] });
  const employee = useEmployeeByEmail(email);

  function linkEmployee({ id, name }: Employee): void {
    const options = { shouldDirty: true, shouldValidate: true };
    playSelectionHaptic();
    setValue('employeeId', id, options);
    if (!getValues('displayName')) setValue('displayName', name, options);
  }

  if (!employee || employeeId) return null;
  return (
    <NoticeBanner
      hue="indigo"
      icon="card-account-details-outline"
      title={formatEmployeeName(employee.name, employee.discipline)}
      message="This employee has the same email."
      action={{
        label: 'Link',
        accessibilityLabel: `Link ${employee.name}`,
        onPress: () => linkEmployee(employee),
      }}
    />
  );
}
