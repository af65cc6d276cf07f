import { LANGUAGES } from '@portal/domain';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useIsOffline } from '../../session/connectivity';
import { Card } from '../../ui/card';
import { ChoiceChip } from '../../ui/choice-chip';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { LANGUAGE_NAMES } from './language-names';

const OPTIONS = [...LANGUAGES, 'device'] as const;

export function LanguageSettings() {
  const { t, preference, setPreference, hasSaveFailed } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Card>
      <Heading>{t('language.title')}</Heading>
      <Row role="radiogroup" aria-label={t('language.title')} gap="sm" style={styles.options}>
        {OPTIONS.map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={option === 'device' ? t('language.device') : LANGUAGE_NAMES[option]}
            isSelected={option === preference}
            onPress={() => setPreference(option)}
          />
        ))}
      </Row>
      {hasSaveFailed && <Notice tone="urgent" message={t('language.saveFailed')} isAnnounced />}
      <Text variant="small" color="muted">
        {t(isOffline ? 'language.pendingOffline' : 'language.effect')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ options: { flexWrap: 'wrap' } });
