import { getFullName, type Patient } from '@portal/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Avatar } from '../../ui/avatar';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

interface PatientRowProps {
  patient: Patient;
  isSelected: boolean;
  onPress: () => void;
}

export function PatientRow({ patient, isSelected, onPress }: PatientRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatPlainDate } = useDateFormatter();
  const name = getFullName(patient);
  const birthText = t('patients.born', { date: formatPlainDate(patient.dateOfBirth) });
  const spokenParts = isSelected ? [name, birthText, t('patients.selected')] : [name, birthText];
  return (
    <PressableCard
      spokenLabel={spokenParts.join(', ')}
      onPress={onPress}
      style={isSelected && { borderColor: colors.primary }}
    >
      <Row>
        <Avatar names={[patient.firstName, patient.lastName]} />
        <Column gap="xs" fills>
          <Text variant="heading">{name}</Text>
          <Text color="muted">{birthText}</Text>
        </Column>
        {isSelected && <Icon source={CircleCheck} color="primary" size={26} />}
      </Row>
    </PressableCard>
  );
}
