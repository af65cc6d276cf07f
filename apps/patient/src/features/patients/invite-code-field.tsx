import type { FieldValues } from 'react-hook-form';
import { FormTextField, type PresetFieldProps } from '../../forms/form-text-field';
import { useTranslation } from '../../locales/language-context';

export function InviteCodeField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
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
