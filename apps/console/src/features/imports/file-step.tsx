import { Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import {
  type ImportKind,
  type ImportLayout,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '@portal/domain';
import { FileUp } from 'lucide-react';
import { ErrorAlert } from '../../layout/error-alert';
import { useStaff } from '../../session/staff-context';
import { useWrite } from '../../session/use-action';
import { showErrorToast } from '../../ui/toasts';
import { StepCard } from './step-card';
import { fetchLayout, type Upload } from './uploads';

const KIND_OPTIONS = [
  { value: 'providers', label: 'Providers', description: 'Names and specialties' },
  { value: 'patients', label: 'Patients', description: 'Names, contact details and insurance' },
  {
    value: 'appointments',
    label: 'Schedule',
    description: 'Import its providers and patients first',
  },
] as const;

function findRefusal(file: File): string | undefined {
  if (file.size === 0) return 'This file is empty.';
  if (file.size <= MAX_IMPORT_BYTES) return undefined;
  return `This file is over ${MAX_IMPORT_MEGABYTES} MB. Split it first.`;
}

interface FileStepProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onRead: (result: { upload: Upload; layout: ImportLayout }) => void;
}

export function FileStep({ kind, onKindChange, onRead }: FileStepProps) {
  const staff = useStaff();
  const reading = useWrite({
    submit: async (upload: Upload) => ({ upload, layout: await fetchLayout(staff, upload) }),
    onSuccess: onRead,
  });

  function readFile([file]: File[]): void {
    if (!file) return;
    const refusal = findRefusal(file);
    if (refusal) showErrorToast(refusal);
    else reading.mutate({ kind, file, mapping: {} });
  }

  return (
    <StepCard
      title="Choose a file"
      caption="Step 1 of 3 · Nothing changes until you have seen a preview"
    >
      <Radio.Group label="What does the file hold?" value={kind}>
        <SimpleGrid cols={{ base: 1, md: 3 }} mt="xs">
          {KIND_OPTIONS.map((option) => (
            <Radio
              key={option.value}
              {...option}
              disabled={reading.isPending}
              onChange={() => onKindChange(option.value)}
            />
          ))}
        </SimpleGrid>
      </Radio.Group>
      <Dropzone
        multiple={false}
        loading={reading.isPending}
        useFsAccessApi={false}
        inputProps={{ 'aria-label': 'File' }}
        onDrop={readFile}
        onReject={() => showErrorToast('Drop one file at a time.')}
        bg="var(--console-page)"
        bd="1px dashed var(--mantine-color-default-border)"
      >
        <Stack align="center" ta="center" gap={4} py={48}>
          <FileUp size={36} color="var(--mantine-color-teal-text)" />
          <Text fw={700}>Drop a file here, or click to choose one</Text>
          <Text size="sm" c="dimmed">
            CSV, Excel (.xlsx) or FHIR R4, up to {MAX_IMPORT_MEGABYTES} MB
          </Text>
        </Stack>
      </Dropzone>
      {reading.error && <ErrorAlert error={reading.error} />}
    </StepCard>
  );
}
