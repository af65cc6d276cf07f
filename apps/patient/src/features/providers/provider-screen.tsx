import MapPin from 'lucide-react-native/icons/map-pin';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryContent } from '../../layout/query-content';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { SplitRow } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { ProviderActions } from './provider-actions';
import { useProvider } from './queries';

export function ProviderScreen({ route }: ScreenProps<'Provider'>) {
  const { t } = useTranslation();
  const query = useProvider(route.params.providerId);
  return (
    <PatientScreen title={t('providers.detailTitle')}>
      <QueryContent query={query}>
        {(provider) => (
          <>
            <Card>
              <Heading variant="display">{provider.name}</Heading>
              <SplitRow>
                <Text>{provider.specialty}</Text>
                {provider.subscribed && <Badge label={t('providers.subscribed')} tone="success" />}
              </SplitRow>
            </Card>
            <Card>
              <Heading>{provider.practice.name}</Heading>
              <IconText icon={MapPin}>{t('providers.address', provider.practice)}</IconText>
            </Card>
            <ProviderActions provider={provider} />
          </>
        )}
      </QueryContent>
    </PatientScreen>
  );
}
