import { EMAIL_CODE_LIFETIME_MINUTES, MIN_PASSWORD_LENGTH } from '@portal/domain';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../forms/form-text-field';
import { useTranslation } from '../../locales/language-context';
import { PasswordField } from '../auth/credential-fields';

type FieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
>;

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.currentPassword')}
      autoComplete="current-password"
      enterKeyHint="done"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.newPassword')}
      hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}

export function EmailCodeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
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
