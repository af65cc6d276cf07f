import { Alert, Button, Checkbox, Fieldset, Group, Stack, Text } from '@mantine/core';
import {
  type ImportField,
  type ImportLayout,
  type ImportMapping,
  type ImportResult,
  listUnmetRequirements,
} from '@portal/domain';
import { nanoid } from 'nanoid';
import { ErrorAlert } from '../../layout/error-alert';
import { useStaff } from '../../session/staff-context';
import { useWrite } from '../../session/use-action';
import { MappingFields } from './mapping-fields';
import { ProgressBar } from './progress-bar';
import { StepCard } from './step-card';
import { previewImport, type Upload } from './uploads';
import { getFieldLabel } from './wording';

interface MappingStepProps {
  upload: Upload;
  layout: ImportLayout;
  onChange: (changes: Partial<Upload>) => void;
  onBack: () => void;
  onPreviewed: (preview: ImportResult) => void;
}

export function MappingStep({ upload, layout, onChange, onBack, onPreviewed }: MappingStepProps) {
  const staff = useStaff();
  const previewing = useWrite({
    submit: (progressId: string) => previewImport(staff, { ...upload, progressId }),
    onSuccess: onPreviewed,
  });
  const { kind, file } = upload;
  // `upload.mapping` is empty until the first edit, and complete from then on.
  const mapping: ImportMapping = {
    ...Object.fromEntries(layout.mapping.map(({ field, column }) => [field, column])),
    ...upload.mapping,
  };
  const unmetRequirements = layout.format === 'fhir' ? [] : listUnmetRequirements(kind, mapping);
  const describeFields = (fields: ImportField[]) =>
    fields.map((field) => getFieldLabel(kind, field)).join(' and ');

  return (
    <StepCard title="Check the mapping" caption={`Step 2 of 3 · ${file.name}`}>
      <Fieldset variant="unstyled" disabled={previewing.isPending}>
        <Stack>
          <MappingFields
            kind={kind}
            layout={layout}
            mapping={mapping}
            onChange={(editedMapping) => onChange({ mapping: editedMapping })}
          />
          {kind === 'patients' && (
            <Checkbox
              label="Remove deceased marks"
              description="From patients whom this file lists as alive. Use it only to correct a mistake."
              checked={upload.unmarkDeceased ?? false}
              onChange={(event) => onChange({ unmarkDeceased: event.currentTarget.checked })}
            />
          )}
        </Stack>
      </Fieldset>
      {unmetRequirements.map(({ description, alternatives }) => (
        <Alert key={description} color="red" title={`Choose a column for ${description}`}>
          Map {alternatives.map(describeFields).join(', or ')}.
        </Alert>
      ))}
      {previewing.isPending && <ProgressBar progressId={previewing.variables} />}
      {previewing.error && <ErrorAlert error={previewing.error} />}
      <Group gap="xs">
        <Text size="sm" c="dimmed" flex={1}>
          Once you import, the mapping is remembered for the next file.
        </Text>
        <Button variant="default" disabled={previewing.isPending} onClick={onBack}>
          Choose another file
        </Button>
        <Button
          disabled={unmetRequirements.length > 0}
          loading={previewing.isPending}
          onClick={() => previewing.mutate(nanoid())}
        >
          Preview
        </Button>
      </Group>
    </StepCard>
  );
}
