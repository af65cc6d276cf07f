import { EMAIL_CODE_LIFETIME_MINUTES } from '@portal/domain';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type PresetFieldProps } from '../../forms/form-text-field';
import { useTranslation } from '../../locales/language-context';

export function EmailCodeField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.code.label')}
      hint={t('account.code.hint', { minutes: EMAIL_CODE_LIFETIME_MINUTES })}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
