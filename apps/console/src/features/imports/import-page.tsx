import { Button, Group } from '@mantine/core';
import type { ImportKind, ImportLayout, ImportResult } from '@portal/domain';
import { useState } from 'react';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { Page } from '../../ui/page';
import { BulkInviteSection } from '../bulk-invites/bulk-invite-section';
import { FileStep } from './file-step';
import { ImportSummary } from './import-summary';
import { MappingStep } from './mapping-step';
import { PreviewStep } from './preview-step';
import { StepCard } from './step-card';
import type { Upload } from './uploads';

/** Each step adds to this, so the first missing field decides which step shows. */
interface ImportDraft {
  upload: Upload;
  layout: ImportLayout;
  preview?: ImportResult;
  result?: ImportResult;
}

function ImportSteps() {
  const [kind, setKind] = useState<ImportKind>('patients');
  const [draft, setDraft] = useState<ImportDraft>();
  if (!draft) return <FileStep kind={kind} onKindChange={setKind} onRead={setDraft} />;

  const { upload } = draft;
  const clearDraft = () => setDraft(undefined);
  if (!draft.preview) {
    return (
      <MappingStep
        upload={upload}
        layout={draft.layout}
        onChange={(changes) => setDraft({ ...draft, upload: { ...upload, ...changes } })}
        onBack={clearDraft}
        onPreviewed={(preview) => setDraft({ ...draft, preview })}
      />
    );
  }
  if (!draft.result) {
    return (
      <PreviewStep
        upload={upload}
        preview={draft.preview}
        onBack={() => setDraft({ ...draft, preview: undefined })}
        onApplied={(result) => setDraft({ ...draft, result })}
      />
    );
  }
  return (
    <StepCard title="Import complete" caption={upload.file.name}>
      <ImportSummary upload={upload} result={draft.result} isApplied />
      <Group justify="flex-end">
        <Button variant="outline" onClick={ignoreRepeatClick(clearDraft)}>
          Import another file
        </Button>
      </Group>
    </StepCard>
  );
}

export function ImportPage() {
  return (
    <Page title="Import">
      <ImportSteps />
      <BulkInviteSection />
    </Page>
  );
}
