import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/stack';
import { useSelectedPatient } from '../patients/selected-patient-context';

export const PrivacyLinks = memo(function PrivacyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ownRecord } = useSelectedPatient();
  return (
    <Column gap="xs">
      <Button
        variant="plain"
        icon={Eye}
        label={t('audit.title')}
        onPress={() => navigation.navigate('RecordViews')}
      />
      {ownRecord && (
        <Button
          variant="plain"
          icon={Users}
          label={t('guardianship.title')}
          onPress={() => navigation.navigate('RecordAccess')}
        />
      )}
      <Button
        variant="plain"
        icon={Download}
        label={t('dataExport.title')}
        onPress={() => navigation.navigate('DataExport')}
      />
    </Column>
  );
});
