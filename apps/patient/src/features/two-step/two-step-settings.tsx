import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Heading, Text } from '../../ui/text';

export function TwoStepSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Heading>{t('twoStep.title')}</Heading>
      <Text variant="small" color="muted">
        {t('twoStep.settingsSummary')}
      </Text>
      <Button
        variant="secondary"
        label={t('twoStep.manage')}
        onPress={() => navigation.navigate('TwoStep')}
      />
    </Card>
  );
}
