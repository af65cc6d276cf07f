import { Button, Group, Radio, Stack, Text } from '@mantine/core';
import { readResponse } from '@portal/api-client';
import {
  type ChartDetails,
  evaluateRelationship,
  getDefaultRelationship,
  getGrantEnd,
  InviteSchema,
  NewInviteSchema,
  type Relationship,
  RELATIONSHIPS,
} from '@portal/domain';
import { Printer } from 'lucide-react';
import { useState } from 'react';
import { Form } from '../../../forms/form';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useStaff } from '../../../session/staff-context';
import { useNow } from '../../../session/use-now';
import { closeDialog } from '../../../ui/dialogs';
import { Printout } from '../../../ui/printout';
import { useDateFormatter } from '../../../wording/use-date-formatter';
import { RELATIONSHIP_LABELS } from '../relationship-labels';
import { InviteSlip, type InviteSlipProps } from './invite-slip';
import { type SlipLanguage, SlipLanguageControl } from './slip-language-control';

function IssuedInvite(slipProps: Omit<InviteSlipProps, 'slipLanguage'>) {
  const [slipLanguage, setSlipLanguage] = useState<SlipLanguage>('en');
  const slip = <InviteSlip {...slipProps} slipLanguage={slipLanguage} />;
  return (
    <Stack>
      <SlipLanguageControl value={slipLanguage} onChange={setSlipLanguage} />
      {slip}
      <Printout>{slip}</Printout>
      <Group gap="xs">
        <Text size="sm" c="dimmed" flex={1}>
          This code is shown only once.
        </Text>
        <Button variant="default" onClick={closeDialog}>
          Done
        </Button>
        <Button autoFocus leftSection={<Printer size={18} />} onClick={() => window.print()}>
          Print slip
        </Button>
      </Group>
    </Stack>
  );
}

export function IssueInviteForm({ chart }: { chart: ChartDetails }) {
  const { api } = useStaff();
  const { formatDate } = useDateFormatter();
  const now = useNow();
  const isAllowed = (relationship: Relationship) =>
    evaluateRelationship(relationship, chart, now).allowed;
  const defaultRelationship = getDefaultRelationship(chart, now);
  const form = useSchemaForm({
    schema: NewInviteSchema,
    initialValues: { relationship: isAllowed(defaultRelationship) ? defaultRelationship : null },
    submit: (body) =>
      readResponse(
        InviteSchema,
        api.POST('/staff/patients/{id}/invites', { params: { path: { id: chart.id } }, body }),
      ),
  });

  function describeDuration(relationship: Relationship): string {
    if (!isAllowed(relationship)) return `Only for patients under ${chart.childAccessEndAge}`;
    const endsAt = getGrantEnd(relationship, chart);
    return endsAt ? `Access ends on ${formatDate(endsAt)}` : 'Access lasts until you revoke it';
  }

  if (form.mutation.data) return <IssuedInvite chart={chart} invite={form.mutation.data} />;
  return (
    <Form form={form} submitLabel="Issue invite" onCancel={closeDialog}>
      <Radio.Group label="Who will use the code?" {...form.getInputProps('relationship')}>
        <Stack gap="sm" my="xs">
          {RELATIONSHIPS.map((relationship) => (
            <Radio
              key={relationship}
              value={relationship}
              label={RELATIONSHIP_LABELS[relationship]}
              description={describeDuration(relationship)}
              disabled={!isAllowed(relationship)}
            />
          ))}
        </Stack>
      </Radio.Group>
    </Form>
  );
}
