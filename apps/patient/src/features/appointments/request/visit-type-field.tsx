import { VISIT_TYPES } from '@portal/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../locales/language-context';
import { ChoiceChip } from '../../../ui/choice-chip';
import { Column, Row } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import type { RequestValues } from './form-values';

const VISIT_TYPE_ICONS = { in_person: MapPin, phone: Phone };

export function VisitTypeField({ control }: { control: Control<RequestValues> }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'visitType' }).field;
  const label = t('appointmentForm.visitType');
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label} gap="sm" style={styles.choices}>
        {VISIT_TYPES.map((visitType) => (
          <ChoiceChip
            key={visitType}
            role="radio"
            icon={VISIT_TYPE_ICONS[visitType]}
            label={t(`appointmentForm.visitTypes.${visitType}`)}
            isSelected={visitType === value}
            onPress={() => onChange(visitType)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ choices: { flexWrap: 'wrap' } });
