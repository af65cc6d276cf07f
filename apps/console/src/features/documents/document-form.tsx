import { FileInput, Group, Radio, Textarea, TextInput } from '@mantine/core';
import {
  DOCUMENT_KINDS,
  failWith,
  MAX_PDF_BYTES,
  type NewDocument,
  NewDocumentSchema,
  PdfUploadSchema,
} from '@portal/domain';
import { Paperclip } from 'lucide-react';
import * as v from 'valibot';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { KIND_LABELS } from './kind-labels';
import { DOCUMENT_QUERY_KEY, type NewPdf, sendDocument } from './queries';

const MAX_PDF_MEGABYTES = MAX_PDF_BYTES / 2 ** 20;

const NewPdfSchema = v.object({
  ...PdfUploadSchema.entries,
  file: v.pipe(v.file(), v.maxSize(MAX_PDF_BYTES, failWith('too_large'))),
});

const DocumentFormSchema: v.GenericSchema<unknown, NewDocument | NewPdf> = v.lazy((values) =>
  v.is(v.object({ kind: v.literal('pdf') }), values) ? NewPdfSchema : NewDocumentSchema,
);

export function DocumentForm({ patientId }: { patientId: string }) {
  const staff = useStaff();
  const form = useSchemaForm({
    schema: DocumentFormSchema,
    initialValues: {
      patientId,
      kind: 'pdf',
      title: '',
      body: '',
      url: '',
      file: null as File | null,
    },
    submit: (document) => sendDocument(staff, document),
    invalidates: [DOCUMENT_QUERY_KEY],
    successMessage: 'Document sent',
    onSuccess: closeDialog,
  });
  // The API refuses a note that has a `url`.
  form.watch('kind', () => form.setFieldValue('url', ''));
  const { kind, file } = form.values;
  const isFileTooLarge = file !== null && file.size > MAX_PDF_BYTES;

  return (
    <Form form={form} submitLabel="Send" onCancel={closeDialog}>
      <Radio.Group label="Type" {...form.getInputProps('kind')}>
        <Group mt={4}>
          {DOCUMENT_KINDS.map((value) => (
            <Radio key={value} value={value} label={KIND_LABELS[value]} />
          ))}
        </Group>
      </Radio.Group>
      <TextInput data-autofocus label="Title" {...form.getInputProps('title')} />
      {kind === 'pdf' && (
        <FileInput
          label="File"
          placeholder={`Choose a PDF of up to ${MAX_PDF_MEGABYTES} MB`}
          accept="application/pdf"
          leftSection={<Paperclip size={18} />}
          {...form.getInputProps('file')}
          error={isFileTooLarge ? `This file is over ${MAX_PDF_MEGABYTES} MB` : form.errors.file}
        />
      )}
      {kind === 'link' && (
        <TextInput
          type="url"
          label="Web address"
          placeholder="https://"
          {...form.getInputProps('url')}
        />
      )}
      <Textarea
        autosize
        minRows={4}
        maxRows={12}
        label={kind === 'note' ? 'Message' : 'Message (optional)'}
        {...form.getInputProps('body')}
      />
    </Form>
  );
}
