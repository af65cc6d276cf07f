import { Button, Group, Text } from '@mantine/core';
import type { ImportResult } from '@portal/domain';
import { nanoid } from 'nanoid';
import { ErrorAlert } from '../../layout/error-alert';
import { useStaff } from '../../session/staff-context';
import { useWrite } from '../../session/use-action';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { ImportSummary } from './import-summary';
import { ProgressBar } from './progress-bar';
import { StepCard } from './step-card';
import { applyImport, type Upload } from './uploads';

const EVERY_QUERY_KEY = [] as const;

interface PreviewStepProps {
  upload: Upload;
  preview: ImportResult;
  onBack: () => void;
  onApplied: (result: ImportResult) => void;
}

export function PreviewStep({ upload, preview, onBack, onApplied }: PreviewStepProps) {
  const staff = useStaff();
  const applying = useWrite({
    submit: (progressId: string) => applyImport(staff, { ...upload, progressId }),
    invalidates: [EVERY_QUERY_KEY],
    onSuccess: onApplied,
  });
  return (
    <StepCard
      title="Preview"
      caption={`Step 3 of 3 · ${upload.file.name} · Nothing has changed yet`}
    >
      <ImportSummary upload={upload} result={preview} isApplied={false} />
      {applying.isPending && <ProgressBar progressId={applying.variables} />}
      {applying.error && <ErrorAlert error={applying.error} />}
      <Group gap="xs">
        <Text size="sm" c="dimmed" flex={1}>
          {preview.rejected.length > 0 && 'Rejected rows are left out, and the rest load. '}
          {upload.kind === 'appointments' &&
            'Patients are told if a coming visit moves or is canceled.'}
        </Text>
        <Button variant="default" disabled={applying.isPending} onClick={onBack}>
          Back
        </Button>
        <Button
          loading={applying.isPending}
          onClick={ignoreRepeatClick(() => applying.mutate(nanoid()))}
        >
          Import
        </Button>
      </Group>
    </StepCard>
  );
}
