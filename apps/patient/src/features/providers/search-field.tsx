import { MAX_NAME_LENGTH } from '@portal/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Spinner } from '../../ui/spinner';
import { TextField } from '../../ui/text-field';

const ICON_SIZE = 22;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  isBusy?: boolean;
}

export function SearchField({ isBusy, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const statusIcon = isBusy ? (
    <Spinner spokenLabel={t('common.loading')} style={styles.spinner} />
  ) : (
    <Icon source={Search} color="muted" size={ICON_SIZE} />
  );
  const clearButton = (
    <IconButton
      icon={X}
      spokenLabel={t('providers.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      leading={statusIcon}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: ICON_SIZE } });
