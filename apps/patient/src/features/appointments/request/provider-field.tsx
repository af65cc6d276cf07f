import type { Provider } from '@portal/domain';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { describeFieldError } from '../../../forms/describe-field-error';
import { useTranslation } from '../../../locales/language-context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { radius, spacing } from '../../../ui/theme';
import type { RequestValues } from './form-values';
import { ProviderLabel } from './provider-label';
import { ProviderOptions } from './provider-options';

interface ProviderFieldProps {
  control: Control<RequestValues>;
  providers: Provider[];
}

/** Shows the selected provider, or a searchable list while there is none or it is being changed. */
export function ProviderField({ control, providers }: ProviderFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'providerId' });
  const { ref, value: selectedId, onChange } = field;
  const [isChanging, setIsChanging] = useState(false);
  const [searchText, setSearchText] = useState('');
  const selectedProvider = providers.find(({ id }) => id === selectedId);
  const label = t('appointmentForm.provider');

  function selectProvider(providerId: string): void {
    onChange(providerId);
    setIsChanging(false);
    setSearchText('');
  }

  if (selectedProvider && !isChanging) {
    return (
      <Column gap="xs">
        <Text variant="label">{label}</Text>
        <Card style={styles.selection}>
          <ProviderLabel provider={selectedProvider} />
          {providers.length > 1 && (
            <Button
              variant="plain"
              label={t('appointmentForm.changeProvider')}
              spokenLabel={t('appointmentForm.changeProviderSpoken')}
              onPress={() => setIsChanging(true)}
              style={styles.changeButton}
            />
          )}
        </Card>
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        label={label}
        placeholder={t('appointmentForm.providerSearch')}
        leading={<Icon source={Search} color="muted" />}
        autoCorrect={false}
        enterKeyHint="search"
        value={searchText}
        onChangeText={setSearchText}
        error={fieldState.error && describeFieldError(t, label, fieldState.error)}
      />
      <ProviderOptions
        providers={providers}
        searchText={searchText}
        selectedId={selectedId}
        onSelect={selectProvider}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
  },
  changeButton: { paddingHorizontal: 0 },
});
