import type { Provider } from '@portal/domain';
import { Column } from '../../../ui/stack';
import { Text } from '../../../ui/text';

export function ProviderLabel({ provider }: { provider: Provider }) {
  return (
    <Column gap="xs" fills>
      <Text variant="label">{provider.name}</Text>
      <Text
        variant="small"
        color="muted"
      >{`${provider.specialty} · ${provider.practice.name}`}</Text>
    </Column>
  );
}
