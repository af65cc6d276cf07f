import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { LANGUAGE_NAMES } from './language-names';

/** Offers the other language before sign-in, where Settings is not available. */
export function LanguageSwitch() {
  const { language, setPreference } = useTranslation();
  const otherLanguage = language === 'en' ? 'es' : 'en';
  return (
    <Button
      variant="plain"
      icon={Globe}
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => setPreference(otherLanguage)}
    />
  );
}
