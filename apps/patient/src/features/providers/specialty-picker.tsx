import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList, Pressable } from 'react-native';
import { QueryFallback } from '../../layout/query-fallback';
import { ScreenHeader } from '../../layout/screen-header';
import { useTranslation } from '../../locales/language-context';
import { EmptyState } from '../../ui/content-states';
import { Icon } from '../../ui/icon';
import { useKeyboardLayout } from '../../ui/keyboard-layout';
import { Modal } from '../../ui/modal';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CONTENT_COLUMN, createThemedStyles, spacing } from '../../ui/theme';
import { useSpecialties } from './queries';
import { SearchField } from './search-field';
import { containsEveryWord } from './text-search';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ label, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.option, pressed && styles.pressed]}
    >
      <Text variant={isSelected ? 'label' : 'body'} color={isSelected ? 'primary' : 'text'}>
        {label}
      </Text>
      {isSelected && <Icon source={Check} color="primary" />}
    </Pressable>
  );
}

interface SpecialtyPickerProps {
  selected: string | undefined;
  onSelect: (specialty: string | undefined) => void;
  onDismiss: () => void;
}

/** Open while it is rendered. */
export function SpecialtyPicker({ selected, onSelect, onDismiss }: SpecialtyPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboard = useKeyboardLayout();
  const query = useSpecialties();
  const [searchText, setSearchText] = useState('');
  const matches = query.data
    ?.map(({ name }) => name)
    .filter((name) => containsEveryWord(name, searchText));
  const title = t('providers.chooseSpecialty');

  const renderOption = (specialty: string | undefined) => (
    <OptionRow
      label={specialty ?? t('providers.allSpecialties')}
      isSelected={specialty === selected}
      onPress={() => onSelect(specialty)}
    />
  );
  const header = (
    <>
      <ScreenHeader title={title} onBack={onDismiss} />
      <SearchField
        label={t('providers.searchSpecialties')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={SearchX}
      title={t('providers.noSpecialtyTitle')}
      message={t('providers.noSpecialty')}
    />
  );

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <Screen header={header} isModal>
        <keyboard.AvoidingView
          role="radiogroup"
          aria-label={t('providers.specialty')}
          automaticOffset
          style={styles.list}
        >
          <FlatList
            data={matches}
            keyExtractor={(specialty) => specialty}
            renderItem={({ item }) => renderOption(item)}
            ListHeaderComponent={searchText === '' ? renderOption(undefined) : null}
            ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
            keyboardShouldPersistTaps="handled"
          />
        </keyboard.AvoidingView>
      </Screen>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { ...CONTENT_COLUMN, flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  pressed: { backgroundColor: colors.mutedTint },
}));
