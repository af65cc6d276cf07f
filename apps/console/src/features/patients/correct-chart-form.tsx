import { assertSuccess } from '@portal/api-client';
import type { ChartDetails } from '@portal/domain';
import { EditForm } from '../../forms/edit-form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { IdentityFields, useIdentitySchema } from './identity-fields';
import { PATIENT_QUERY_KEY } from './queries';

export function CorrectChartForm({ chart }: { chart: ChartDetails }) {
  const { api } = useStaff();
  const { formatPlainDate } = useDateFormatter();
  const form = useSchemaForm({
    schema: useIdentitySchema(),
    initialValues: {
      firstName: chart.firstName,
      lastName: chart.lastName,
      dateOfBirth: formatPlainDate(chart.dateOfBirth),
      recordNumber: chart.recordNumber ?? '',
    },
    submit: (identity) =>
      assertSuccess(
        api.PUT('/staff/patients/{id}', {
          params: { path: { id: chart.id } },
          body: { ...identity, expectedVersion: chart.version },
        }),
      ),
    invalidates: [PATIENT_QUERY_KEY],
    successMessage: 'Patient corrected',
    onSuccess: closeDialog,
  });
  return (
    <EditForm form={form} submitLabel="Save">
      <IdentityFields form={form} />
    </EditForm>
  );
}
