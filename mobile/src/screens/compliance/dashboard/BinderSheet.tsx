import { addCalendarDays } from '@hearthline/contracts/calendar';
import { dashboardRoutes } from '@hearthline/contracts/compliance/dashboard-routes';
import { binderBodySchema } from '@hearthline/contracts/compliance/dashboard-schemas';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSheet } from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/use-app-form';
import { useAgencyToday } from '../../../context/account';
import { AppText } from '../../../design-system/AppText';
import { useFileExport } from '../../../hooks/file-export';

const DEFAULT_RANGE_DAYS = 365;

export function BinderSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const today = useAgencyToday();
  const form = useAppForm(binderBodySchema, {
    from: addCalendarDays(today, -DEFAULT_RANGE_DAYS),
    to: today,
  });
  const binder = useFileExport(
    dashboardRoutes.exportSurveyBinder,
    { fileName: `Survey Binder ${today}.pdf`, mimeType: 'application/pdf' },
    onDismiss,
  );
  return (
    <FormSheet
      title="Survey binder"
      submitLabel="Share PDF"
      isDirty={false}
      isPending={binder.isPending}
      onSubmit={form.handleSubmit((body) => binder.submit({ body }))}
      onDismiss={onDismiss}
    >
      <AppText color="secondary">
        One PDF for the surveyor: your scorecard, obligations with their evidence and citations,
        each employee’s credentials, and the policies in force.
      </AppText>
      <DateTimeField control={form.control} name="from" mode="date" label="From" />
      <DateTimeField control={form.control} name="to" mode="date" label="To" />
    </FormSheet>
  );
}
