import { findEmergencyNumbers, type Practice } from '@portal/domain';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSelectedPatient } from '../features/patients/selected-patient-context';
import { useTranslation } from '../locales/language-context';
import { spellOutCharacters } from '../locales/spell-out';
import { IconText } from '../ui/icon-text';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { MIN_TOUCH_SIZE, PRESSED_STYLE } from '../ui/theme';
import { dialNumber } from './dial-number';

/** The number follows the country of `practice`, by default the selected patient's first one. */
export const EmergencyLine = memo(function EmergencyLine(props: { practice?: Practice }) {
  const { t } = useTranslation();
  const { practices } = useSelectedPatient();
  const practice = props.practice ?? practices[0];
  const number = practice && findEmergencyNumbers(practice.country)?.emergency;
  return (
    <Row gap="sm" style={styles.line}>
      <IconText icon={Phone}>{t('common.notForEmergencies')}</IconText>
      {number === undefined ? (
        <Text color="urgent">{t('common.callEmergencyServices')}</Text>
      ) : (
        <Pressable
          role="button"
          aria-label={t('common.callNumber', { number: spellOutCharacters(number) })}
          onPress={() => dialNumber(number)}
          style={({ pressed }) => [styles.link, pressed && PRESSED_STYLE]}
        >
          <Text variant="label" color="urgent" style={styles.underlined}>
            {t('common.callNumber', { number })}
          </Text>
        </Pressable>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: MIN_TOUCH_SIZE, flexWrap: 'wrap', rowGap: 0 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
