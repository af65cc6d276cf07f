import { findEmergencyNumbers } from '@portal/domain';
import { ScrollView, StyleSheet } from 'react-native';
import { dialNumber } from '../../layout/dial-number';
import { useTranslation } from '../../locales/language-context';
import { spellOutCharacters } from '../../locales/spell-out';
import { Button, type ButtonProps } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { LIST_ROW } from '../../ui/theme';

interface DialButtonProps extends Pick<ButtonProps, 'variant'> {
  labelKey: 'common.callNumber' | 'messages.crisisLine';
  number: string;
}

function DialButton({ variant, labelKey, number }: DialButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      label={t(labelKey, { number })}
      spokenLabel={t(labelKey, { number: spellOutCharacters(number) })}
      onPress={() => dialNumber(number)}
      style={styles.button}
    />
  );
}

/** Scrolls when the keyboard or large text leaves it too little height. */
export function EmergencyBanner({ country }: { country: string }) {
  const { t } = useTranslation();
  const { emergency, crisisLine } = findEmergencyNumbers(country) ?? {};
  return (
    <ScrollView
      style={styles.container}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Notice
        tone="urgent"
        title={t('messages.emergencyTitle')}
        message={t('messages.emergency')}
        isAnnounced
      >
        <SplitRow>
          {emergency ? (
            <DialButton variant="danger" labelKey="common.callNumber" number={emergency} />
          ) : (
            <Text variant="label" color="urgent">
              {t('common.callEmergencyServices')}
            </Text>
          )}
          {crisisLine !== undefined && (
            <DialButton
              variant="dangerSecondary"
              labelKey="messages.crisisLine"
              number={crisisLine}
            />
          )}
        </SplitRow>
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0 },
  content: LIST_ROW,
  button: { flexGrow: 1 },
});
