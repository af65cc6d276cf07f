import { getFullName } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, spacing } from '../../ui/theme';
import { useSelectedPatient } from './selected-patient-context';

export function PatientChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useSelectedPatient();
  return (
    <PressableCard
      spokenLabel={t('patients.switchSpoken', { name: getFullName(patient) })}
      onPress={() => navigation.navigate('PatientSwitcher')}
      style={styles.chip}
    >
      <Avatar names={[patient.firstName, patient.lastName]} size="small" />
      <Text variant="label" numberOfLines={1}>
        {patient.firstName}
      </Text>
      <Icon source={ChevronDown} size={20} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
  },
});
