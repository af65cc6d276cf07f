import { Anchor, Text } from '@mantine/core';
import { type Chart, getFullName } from '@portal/domain';
import { Link } from 'react-router';
import type { DateFormatter } from '../../wording/use-date-formatter';

export function PatientCell({ patient, formatter }: { patient: Chart; formatter: DateFormatter }) {
  return (
    <>
      <Anchor
        component={Link}
        to={`/patients/${patient.id}`}
        c="inherit"
        fw={700}
        style={{ overflowWrap: 'anywhere' }}
      >
        {getFullName(patient)}
      </Anchor>
      <Text size="sm" c="dimmed">
        Born {formatter.formatPlainDate(patient.dateOfBirth)}
      </Text>
    </>
  );
}
