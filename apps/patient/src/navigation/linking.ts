import type { LinkingOptions } from '@react-navigation/native';
import type { AppServices } from '../ports/app-services';
import type { ScreenName, ScreenParams } from './screen-params';

const PATHS: Record<ScreenName, string> = {
  SignIn: 'sign-in',
  CreateAccount: 'create-account',
  Settings: 'settings',
  AddPatient: 'patients/add',
  Home: '',
  PatientSwitcher: 'patients',
  Providers: 'providers',
  Provider: 'providers/:providerId',
  Appointments: 'appointments',
  RequestAppointment: 'appointments/request',
  Appointment: 'appointments/:appointmentId',
  Reschedule: 'appointments/:appointmentId/reschedule',
  Preregistration: 'appointments/:appointmentId/preregistration',
  CheckIn: 'appointments/:appointmentId/check-in',
  Documents: 'documents',
  Document: 'documents/:documentId',
  Messages: 'messages',
  Thread: 'messages/:threadId',
  Alerts: 'alerts',
  Alert: 'alerts/:alertId',
  DiscountCard: 'discount-card',
};

export function createLinkingOptions({
  prefixes,
  basePath,
}: AppServices['linking']): LinkingOptions<ScreenParams> {
  // Home lies under every linked screen, so that Back always has a destination.
  return { prefixes, config: { path: basePath, initialRouteName: 'Home', screens: PATHS } };
}
