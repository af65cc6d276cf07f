import { Card, Table, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';

export interface Column<Item> {
  header: string;
  /** For a column of buttons, whose header only screen readers need. */
  isHeaderHidden?: boolean;
  width?: number;
  renderCell: (item: Item) => ReactNode;
}

interface DataTableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: Item[];
}

export function DataTable<Item extends { id: string }>({
  label,
  columns,
  items,
}: DataTableProps<Item>) {
  return (
    <Card padding={0}>
      <Table.ScrollContainer minWidth={480} type="native">
        <Table aria-label={label}>
          <Table.Thead>
            <Table.Tr>
              {columns.map(({ header, isHeaderHidden, width }) => (
                <Table.Th key={header} w={width}>
                  {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {items.map((item) => (
              <Table.Tr key={item.id}>
                {columns.map(({ header, renderCell }) => (
                  <Table.Td key={header}>{renderCell(item)}</Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}
