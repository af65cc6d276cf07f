import { type ComboboxItem, Select, SimpleGrid } from '@mantine/core';
import {
  AUDIT_CATEGORIES,
  AUDIT_CATEGORY_WORDING,
  type AuditFilter,
  type Chart,
} from '@portal/domain';
import { DateField } from '../../ui/date-field';
import { describeError } from '../../wording/describe-error';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { PatientSelect } from '../patients/patient-select';
import { useActorOptions } from './queries';

const CATEGORY_OPTIONS = AUDIT_CATEGORIES.map((value) => ({
  value,
  label: AUDIT_CATEGORY_WORDING[value],
}));

export interface AuditFilterValues extends Pick<AuditFilter, 'category' | 'from' | 'to'> {
  patient?: Chart;
  actor?: ComboboxItem;
}

interface AuditFiltersProps {
  values: AuditFilterValues;
  onChange: (changedValues: AuditFilterValues) => void;
}

export function AuditFilters({ values, onChange }: AuditFiltersProps) {
  const { patient, actor, category, from, to } = values;
  const { today } = useDateFormatter();
  const { data: listedActors = [], error } = useActorOptions();
  // An actor chosen from a row can be a patient account or a revoked key.
  const isActorListed = listedActors.some(({ value }) => value === actor?.value);
  const actors = actor && !isActorListed ? [actor, ...listedActors] : listedActors;
  const dateProps = { placeholder: 'Any day', defaultDate: today, allowDeselect: true };
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }} verticalSpacing="xs">
      <PatientSelect
        label="Patient"
        value={patient ?? null}
        onChange={(chart) => onChange({ patient: chart ?? undefined })}
      />
      <Select
        searchable
        label="Person or key"
        placeholder="Anyone"
        nothingFoundMessage="No staff member or key matches"
        error={error && describeError(error)}
        data={actors}
        value={actor?.value ?? null}
        onChange={(id) => onChange({ actor: actors.find(({ value }) => value === id) })}
      />
      <Select
        label="Kind of action"
        placeholder="Any kind"
        data={CATEGORY_OPTIONS}
        value={category ?? null}
        onChange={(value) => onChange({ category: value ?? undefined })}
      />
      <SimpleGrid cols={2}>
        <DateField
          {...dateProps}
          label="From"
          maxDate={to ?? today}
          value={from ?? null}
          onChange={(date) => onChange({ from: date ?? undefined })}
        />
        <DateField
          {...dateProps}
          label="To"
          minDate={from}
          maxDate={today}
          value={to ?? null}
          onChange={(date) => onChange({ to: date ?? undefined })}
        />
      </SimpleGrid>
    </SimpleGrid>
  );
}
