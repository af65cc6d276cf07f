import { EmailCodeSchema } from '@portal/domain';
import * as v from 'valibot';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { EmailCodeField } from './email-code-field';
import { ResendCodeButton } from './send-code-button';

const CodeFormSchema = v.object({ code: EmailCodeSchema });

interface EmailCodeFormProps {
  message: string;
  submitLabel: string;
  submitCode: (code: string) => Promise<unknown>;
  sendCode: () => Promise<unknown>;
}

export function EmailCodeForm({ message, submitLabel, submitCode, sendCode }: EmailCodeFormProps) {
  const form = useSchemaForm(CodeFormSchema, { code: '' });
  const { submit, error, isSubmitting } = useSubmit(form, ({ code }) => submitCode(code), {
    invalid_email_code: 'code',
  });
  return (
    <>
      <Notice tone="primary" message={message} isAnnounced />
      <EmailCodeField control={form.control} name="code" onSubmitEditing={submit} />
      <ErrorNotice error={error} />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
      <ResendCodeButton sendCode={sendCode} />
    </>
  );
}
