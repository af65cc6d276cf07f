import type { Practice } from '@portal/domain';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from '../locales/language-context';
import { spellOutCharacters } from '../locales/spell-out';
import { Button, type ButtonProps } from '../ui/button';
import { dialNumber } from './dial-number';

interface CallOfficeButtonProps extends Pick<ButtonProps, 'variant'> {
  practice: Pick<Practice, 'name' | 'phone'>;
}

export function CallOfficeButton({ practice, variant = 'secondary' }: CallOfficeButtonProps) {
  const { t } = useTranslation();
  // A practice from the imported directory may have no usable number.
  if (practice.phone === '') return null;
  const digits = spellOutCharacters(practice.phone);
  return (
    <Button
      variant={variant}
      icon={Phone}
      label={t('common.callOffice', { number: practice.phone })}
      spokenLabel={t('common.callOfficeSpoken', { practice: practice.name, digits })}
      onPress={() => dialNumber(practice.phone)}
    />
  );
}
