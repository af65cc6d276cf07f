import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Text } from '../../ui/text';
import { LIST_ROW } from '../../ui/theme';

export function MissingHistoryNote() {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="muted" style={styles.note}>
      {t('messages.historyMissing')}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { ...LIST_ROW, textAlign: 'center' } });
