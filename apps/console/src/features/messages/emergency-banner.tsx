import { Alert, Anchor, Group, Text } from '@mantine/core';
import { getFullName } from '@portal/domain';
import { TriangleAlert } from 'lucide-react';
import { Link } from 'react-router';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { useInboxSummary } from './queries';

export function EmergencyBanner() {
  const { data: summary } = useInboxSummary();
  const { formatElapsed } = useDateFormatter();
  if (!summary?.oldestEmergency) return null;

  const { id, patient, awaitingReplySince } = summary.oldestEmergency;
  const headline =
    summary.emergencyCount === 1
      ? '1 message may be an emergency'
      : `${summary.emergencyCount} messages may be emergencies`;
  return (
    <Alert color="red" role="group" icon={<TriangleAlert />} py="sm">
      {/* Browsers keep titles in their history, so the title names no patient. */}
      <title>{`⚠ ${headline}`}</title>
      <Group wrap="nowrap">
        <Text flex={1} miw={0} lh="20px">
          {/* The waiting time is outside the alert, which would otherwise repeat every minute. */}
          <span role="alert">
            <strong>{headline}.</strong> {getFullName(patient)}
          </span>
          {awaitingReplySince && `, waiting ${formatElapsed(awaitingReplySince)}`}
        </Text>
        <Anchor
          component={Link}
          to={`/inbox/${id}`}
          aria-label="Open the possible emergency"
          c="inherit"
          fw={700}
          lh="20px"
          underline="always"
        >
          Open
        </Anchor>
      </Group>
    </Alert>
  );
}
