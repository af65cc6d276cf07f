import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../forms/form-text-field';
import { useTranslation } from '../../locales/language-context';

export function InviteCodeField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('patients.inviteCode')}
      hint={t('patients.inviteCodeHint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
