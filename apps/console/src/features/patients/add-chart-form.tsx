import { Alert, Anchor, Button, Stack, Text } from '@mantine/core';
import { hasProblemCode, readResponse } from '@portal/api-client';
import { type Chart, type ChartIdentity, ChartSchema, getFullName } from '@portal/domain';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { Link, useNavigate } from 'react-router';
import * as v from 'valibot';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { closeDialog } from '../../ui/dialogs';
import { IdentityFields, useIdentitySchema } from './identity-fields';
import { PATIENT_QUERY_KEY, useChartSearch } from './queries';
import { useDescribeChart } from './use-describe-chart';

interface DuplicateWarningProps {
  identity: ChartIdentity;
  isAdding: boolean;
  onAdd: () => void;
}

function DuplicateWarning({ identity, isAdding, onAdd }: DuplicateWarningProps) {
  const describeChart = useDescribeChart();
  const search = useChartSearch(`${getFullName(identity)} ${identity.dateOfBirth}`);
  return (
    <Alert color="yellow" title="A patient with this name and birth date exists">
      <Stack gap="xs" align="flex-start">
        {search.data?.pages[0]?.items.map((chart) => (
          <div key={chart.id}>
            <Anchor
              component={Link}
              to={`/patients/${chart.id}`}
              fw={600}
              underline="always"
              onClick={closeDialog}
            >
              Open {getFullName(chart)}
            </Anchor>
            <Text size="sm">{describeChart(chart)}</Text>
          </div>
        ))}
        <Button variant="default" loading={isAdding} onClick={onAdd}>
          Add as a different person
        </Button>
      </Stack>
    </Alert>
  );
}

export function AddChartForm() {
  const { api } = useStaff();
  const navigate = useNavigate();
  const schema = useIdentitySchema();
  const [idempotencyKey] = useState(() => nanoid());

  const getWriteOptions = ({ allowDuplicate }: { allowDuplicate: boolean }) => ({
    submit: (identity: ChartIdentity) =>
      readResponse(
        ChartSchema,
        api.POST('/staff/patients', {
          params: { header: { 'idempotency-key': idempotencyKey } },
          body: { ...identity, allowDuplicate },
        }),
      ),
    invalidates: [PATIENT_QUERY_KEY],
    successMessage: 'Patient added',
    onSuccess({ id }: Chart) {
      closeDialog();
      void navigate(`/patients/${id}`);
    },
  });
  const addDuplicate = useAction(getWriteOptions({ allowDuplicate: true }));
  const form = useSchemaForm({
    ...getWriteOptions({ allowDuplicate: false }),
    schema,
    initialValues: { firstName: '', lastName: '', dateOfBirth: '', recordNumber: '' },
  });
  const { error, variables } = form.mutation;

  function submitDuplicate(): void {
    if (!form.validate().hasErrors) addDuplicate.mutate(v.parse(schema, form.values));
  }

  const duplicateWarning =
    variables && hasProblemCode(error, 'possible_duplicate') ? (
      <DuplicateWarning
        identity={variables}
        isAdding={addDuplicate.isPending}
        onAdd={submitDuplicate}
      />
    ) : undefined;

  return (
    <Form form={form} submitLabel="Add patient" refusal={duplicateWarning} onCancel={closeDialog}>
      <IdentityFields form={form} />
    </Form>
  );
}
