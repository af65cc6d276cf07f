import type { Practice } from '@portal/domain';
import { StyleSheet } from 'react-native';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { CallOfficeButton } from './call-office-button';

interface CallOfficeListProps {
  practices: Pick<Practice, 'id' | 'name' | 'phone'>[];
}

/** Names each of several practices, because their buttons differ only by phone number. */
export function CallOfficeList({ practices }: CallOfficeListProps) {
  return practices.map((practice) => (
    <Column key={practice.id} gap="xs" style={styles.item}>
      {practices.length > 1 && <Text variant="smallLabel">{practice.name}</Text>}
      <CallOfficeButton practice={practice} />
    </Column>
  ));
}

const styles = StyleSheet.create({ item: { alignSelf: 'stretch' } });
