import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from '../../locales/language-context';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';
import { SpecialtyPicker } from './specialty-picker';

interface SpecialtyFilterProps {
  /** Undefined means all specialties. */
  specialty: string | undefined;
  onChange: (specialty: string | undefined) => void;
}

export function SpecialtyFilter({ specialty, onChange }: SpecialtyFilterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isActive = specialty !== undefined;
  const color = isActive ? 'primary' : 'text';

  function selectSpecialty(selected: string | undefined): void {
    onChange(selected);
    setIsPickerOpen(false);
  }

  return (
    <>
      <PressableCard
        spokenLabel={t('providers.specialtySpoken', {
          specialty: specialty ?? t('providers.allSpecialties'),
        })}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.chip, isActive && styles.active]}
      >
        <Text variant={isActive ? 'label' : 'body'} color={color} numberOfLines={1}>
          {specialty ?? t('providers.specialty')}
        </Text>
        <Icon source={ChevronDown} color={color} size={18} />
      </PressableCard>
      {isPickerOpen && (
        <SpecialtyPicker
          selected={specialty}
          onSelect={selectSpecialty}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    borderColor: colors.fieldBorder,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
