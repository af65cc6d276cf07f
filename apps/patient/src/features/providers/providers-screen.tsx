import SearchX from 'lucide-react-native/icons/search-x';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { PagedList } from '../../layout/paged-list';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryFallback } from '../../layout/query-fallback';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { Button } from '../../ui/button';
import { ChoiceChip } from '../../ui/choice-chip';
import { EmptyState } from '../../ui/content-states';
import { Row } from '../../ui/stack';
import { ProviderRow } from './provider-row';
import { useProviderSearch } from './queries';
import { SearchField } from './search-field';
import { SpecialtyFilter } from './specialty-filter';

const SEARCH_DEBOUNCE_MS = 250;

export function ProvidersScreen({ navigation }: ScreenProps<'Providers'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [specialty, setSpecialty] = useState<string>();
  const [isSubscribedOnly, setIsSubscribedOnly] = useState(false);
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const filters = { q: debouncedText, specialty, subscribed: isSubscribedOnly };
  const isFiltered = Object.values(filters).some(Boolean);
  const query = useProviderSearch(filters);

  function clearFilters(): void {
    setSearchText('');
    setSpecialty(undefined);
    setIsSubscribedOnly(false);
  }

  const toolbar = (
    <>
      <SearchField
        label={t('providers.search')}
        placeholder={t('providers.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        isBusy={query.isPlaceholderData}
      />
      <Row gap="sm" style={styles.filters}>
        <SpecialtyFilter specialty={specialty} onChange={setSpecialty} />
        <ChoiceChip
          role="checkbox"
          label={t('providers.subscribedOnly')}
          isSelected={isSubscribedOnly}
          onPress={() => setIsSubscribedOnly(!isSubscribedOnly)}
        />
      </Row>
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState icon={SearchX} title={t('providers.noMatchTitle')} message={t('providers.noMatch')}>
      <Button variant="secondary" label={t('providers.clearFilters')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icon={Stethoscope} title={t('providers.noneTitle')} message={t('providers.none')} />
  );

  return (
    <PatientScreen title={t('providers.title')} toolbar={toolbar}>
      <PagedList
        // The key resets the scroll position for each search.
        key={JSON.stringify(filters)}
        query={query}
        emptyState={query.isPlaceholderData ? <QueryFallback query={query} /> : emptyState}
        renderItem={(provider) => (
          <ProviderRow
            provider={provider}
            onPress={() => navigation.navigate('Provider', { providerId: provider.id })}
          />
        )}
      />
    </PatientScreen>
  );
}

const styles = StyleSheet.create({ filters: { flexWrap: 'wrap' } });
