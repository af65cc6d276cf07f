import { getFullName } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Avatar } from '../../ui/avatar';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, spacing } from '../../ui/theme';
import { AttentionBadge } from '../family/attention-badge';
import { joinFirstNames } from '../family/join-names';
import { usePatientsNeedingAttention } from '../family/use-patients-needing-attention';
import { useSelectedPatient } from './selected-patient-context';

export const PatientChip = memo(function PatientChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useSelectedPatient();
  const flaggedPatients = usePatientsNeedingAttention();
  const count = flaggedPatients.length;
  const switchText = t('patients.switchSpoken', { name: getFullName(patient) });
  const attentionText = t('family.attention', { count, names: joinFirstNames(t, flaggedPatients) });
  return (
    <PressableCard
      spokenLabel={count > 0 ? `${switchText}, ${attentionText}` : switchText}
      onPress={() => navigation.navigate('PatientSwitcher')}
      style={styles.chip}
    >
      <Avatar names={[patient.firstName, patient.lastName]} size="small" />
      <Text variant="label" numberOfLines={1}>
        {patient.firstName}
      </Text>
      <Icon source={ChevronDown} size={20} />
      {count > 0 && <AttentionBadge patientCount={count} />}
    </PressableCard>
  );
});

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
