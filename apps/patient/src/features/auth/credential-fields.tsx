import { MIN_PASSWORD_LENGTH } from '@portal/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  FormTextField,
  type FormTextFieldProps,
  type PresetFieldProps,
} from '../../forms/form-text-field';
import { useTranslation } from '../../locales/language-context';
import { IconButton } from '../../ui/icon-button';

export function EmailField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      enterKeyHint="next"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

function PasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          spokenLabel={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: PresetFieldProps<Values, Output>,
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
  props: PresetFieldProps<Values, Output>,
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
