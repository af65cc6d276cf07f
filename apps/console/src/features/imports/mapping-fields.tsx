import { Alert, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import {
  FHIR_REASON_ELEMENTS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  type ImportMapping,
} from '@portal/domain';
import { EyeOff, Users } from 'lucide-react';
import { getFieldLabel } from './wording';

const UNMAPPED_OPTION = { value: '', label: '— Not imported —' };

interface MappingFieldsProps {
  kind: ImportKind;
  layout: ImportLayout;
  mapping: ImportMapping;
  onChange: (mapping: ImportMapping) => void;
}

export function MappingFields({ kind, layout, mapping, onChange }: MappingFieldsProps) {
  const isFhir = layout.format === 'fhir';
  const { columns } = layout;
  const unmappedColumns = columns.filter((column) => !Object.values(mapping).includes(column));
  const fields = IMPORT_FIELDS[kind].filter((field) => field !== 'reason');

  const renderSelect = (field: ImportField) => (
    <NativeSelect
      key={field}
      label={getFieldLabel(kind, field)}
      data={[UNMAPPED_OPTION, ...(isFhir ? FHIR_REASON_ELEMENTS : columns)]}
      value={mapping[field] ?? ''}
      onChange={(event) => onChange({ ...mapping, [field]: event.currentTarget.value })}
      styles={{
        input: mapping[field] ? { fontWeight: 700 } : { color: 'var(--mantine-color-dimmed)' },
      }}
      maw={360}
    />
  );

  return (
    <>
      {isFhir ? (
        <Text>This is a FHIR file, so it has no columns to map.</Text>
      ) : (
        <SimpleGrid cols={{ base: 1, xs: 2, md: 3, lg: 4 }} verticalSpacing="xs">
          {fields.map(renderSelect)}
        </SimpleGrid>
      )}
      {kind === 'appointments' && (
        <Alert role="note" color="yellow" icon={<Users />} title="Guardians see visit reasons">
          <Text size="sm" mb="xs">
            So does everyone else with access to the patient. Leave them out if they may be private.
          </Text>
          {renderSelect('reason')}
        </Alert>
      )}
      {!isFhir && (
        <Alert role="note" color="gray" icon={<EyeOff />} title="Unmapped columns are never stored">
          {unmappedColumns.join(', ') || 'Every column of this file is mapped.'}
        </Alert>
      )}
    </>
  );
}
