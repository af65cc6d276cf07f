import { Table, Text } from '@mantine/core';
import type { FieldChange } from '@portal/domain';
import { DEMOGRAPHICS_LABELS } from './demographics-labels';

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
              {DEMOGRAPHICS_LABELS[field]}
            </Table.Th>
            <Table.Td c="dimmed">{before || BLANK_VALUE}</Table.Td>
            <Table.Td fw={600}>{after || BLANK_VALUE}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
