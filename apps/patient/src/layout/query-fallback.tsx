import { hasProblemCode } from '@portal/api-client';
import { StackActions, useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use } from 'react';
import { SelectedPatientContext } from '../features/patients/selected-patient-context';
import { useTranslation } from '../locales/language-context';
import { Button } from '../ui/button';
import { EmptyState, LoadingState } from '../ui/content-states';
import { CallOfficeButton } from './call-office-button';

export interface QueryStatus {
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export function isItemGone(error: unknown): boolean {
  return hasProblemCode(error, 'not_found', 'patient_access_denied');
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryFallback({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practice = use(SelectedPatientContext)?.practices[0];
  const callButton = practice && <CallOfficeButton practice={practice} />;

  if (isItemGone(query.error)) {
    const goHome = () => navigation.dispatch(StackActions.popTo('Home'));
    return (
      <EmptyState icon={SearchX} title={t('errors.notFoundTitle')} message={t('errors.notFound')}>
        <Button label={t('errors.goHome')} onPress={goHome} />
      </EmptyState>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState icon={WifiOff} title={t('errors.offlineTitle')} message={t('errors.offline')}>
        {callButton}
      </EmptyState>
    );
  }
  if (!query.error) return <LoadingState spokenLabel={t('common.loading')} />;
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('errors.loadFailedTitle')}
      message={t('errors.loadFailed')}
    >
      <Button label={t('common.tryAgain')} onPress={() => void query.refetch()} />
      {callButton}
    </EmptyState>
  );
}
