import type { Provider } from '@portal/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from '../../../locales/language-context';
import { Button } from '../../../ui/button';
import { PressableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { containsEveryWord } from '../../providers/text-search';
import { ProviderLabel } from './provider-label';

const INITIAL_OPTION_COUNT = 4;
const OPTION_COUNT_INCREMENT = 20;

interface ProviderOptionsProps {
  providers: Provider[];
  searchText: string;
  selectedId: string;
  onSelect: (providerId: string) => void;
}

export function ProviderOptions({
  providers,
  searchText,
  selectedId,
  onSelect,
}: ProviderOptionsProps) {
  const { t } = useTranslation();
  const [optionCount, setOptionCount] = useState(INITIAL_OPTION_COUNT);
  const matches = providers.filter(({ name, specialty, practice }) =>
    containsEveryWord(`${name} ${specialty} ${practice.name}`, searchText),
  );

  if (matches.length === 0)
    return <Text color="muted">{t('appointmentForm.noProviderMatch')}</Text>;
  return (
    <>
      {matches.slice(0, optionCount).map((provider) => (
        <PressableCard key={provider.id} onPress={() => onSelect(provider.id)}>
          <Row>
            <Icon source={provider.id === selectedId ? CircleCheck : Circle} color="primary" />
            <ProviderLabel provider={provider} />
          </Row>
        </PressableCard>
      ))}
      {matches.length > optionCount && (
        <Button
          variant="plain"
          label={t('appointmentForm.moreProviders')}
          onPress={() => setOptionCount(optionCount + OPTION_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}
