import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { describeError } from '../../wording/describe-error';
import { useProviders } from './queries';

interface ProviderSelectProps extends Omit<NativeSelectProps, 'value' | 'onChange'> {
  /** The label of the empty value. */
  emptyLabel?: string;
  requiresActive?: boolean;
  value: string;
  onChange: (providerId: string) => void;
}

export function ProviderSelect({
  emptyLabel = 'Choose a provider',
  requiresActive,
  error,
  onChange,
  ...selectProps
}: ProviderSelectProps) {
  const { data: providers = [], error: queryError } = useProviders();
  const options = providers.map(({ id, name, active }) => ({
    value: id,
    label: active ? name : `${name} (inactive)`,
    disabled: !active && requiresActive,
  }));
  return (
    <NativeSelect
      {...selectProps}
      data={[{ value: '', label: emptyLabel }, ...options]}
      error={queryError && options.length === 0 ? describeError(queryError) : error}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
