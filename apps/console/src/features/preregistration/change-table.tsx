import { Table, Text } from '@mantine/core';
import type { FieldChange } from '@portal/domain';

const FIELD_LABELS: Record<FieldChange['field'], string> = {
  line1: 'Street address',
  line2: 'Apartment or suite',
  city: 'City',
  region: 'State or region',
  postalCode: 'Postal code',
  phone: 'Phone',
  email: 'E-mail',
  insurer: 'Insurer',
  memberId: 'Member ID',
  groupNumber: 'Group number',
  policyHolder: 'Policy holder',
  holderRelationship: 'Relationship to holder',
};

const BLANK_VALUE = (
  <Text span size="sm" c="dimmed" fs="italic">
    Blank
  </Text>
);

export function ChangeTable({ changes }: { changes: FieldChange[] }) {
  return (
    <Table aria-label="Changed fields" layout="fixed" verticalSpacing={8}>
      <Table.Thead bg="var(--console-page)">
        <Table.Tr>
          <Table.Th w="24%">Field</Table.Th>
          <Table.Th>Was</Table.Th>
          <Table.Th>Now</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {changes.map(({ field, before, after }) => (
          <Table.Tr key={field}>
            <Table.Th scope="row" fw={400}>
              {FIELD_LABELS[field]}
            </Table.Th>
            <Table.Td c="dimmed">{before || BLANK_VALUE}</Table.Td>
            <Table.Td fw={600}>{after || BLANK_VALUE}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
