import type { Provider } from '@portal/domain';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from '../../locales/language-context';
import { Badge } from '../../ui/badge';
import { PressableCard } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { Column, SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';

export function ProviderRow({ provider, onPress }: { provider: Provider; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <PressableCard onPress={onPress}>
      <Column gap="xs">
        <Text variant="heading">{provider.name}</Text>
        <Text>{provider.specialty}</Text>
        <IconText icon={Hospital}>{provider.practice.name}</IconText>
        <SplitRow>
          <IconText icon={MapPin}>{provider.practice.city}</IconText>
          {provider.subscribed && <Badge label={t('providers.subscribed')} tone="success" />}
        </SplitRow>
      </Column>
    </PressableCard>
  );
}
