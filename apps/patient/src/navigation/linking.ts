import { findInviteCode } from '@portal/domain';
import type { LinkingOptions } from '@react-navigation/native';
import type { AppServices } from '../ports/app-services';
import type { ScreenName, ScreenParams } from './screen-params';

const PATHS: Record<ScreenName, string> = {
  SignIn: 'sign-in',
  CreateAccount: 'create-account',
  ForgotPassword: 'forgot-password',
  Settings: 'settings',
  TwoStep: 'settings/two-step',
  AccountEmail: 'settings/email',
  ChangePassword: 'settings/password',
  Devices: 'settings/devices',
  DeleteAccount: 'delete-account',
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
  Alert: 'alerts/:broadcastId',
  DiscountCard: 'discount-card',
  RecordViews: 'record-views',
  RecordAccess: 'record-access',
  DataExport: 'data-export',
};

export function createLinkingOptions({
  prefixes,
  basePath,
}: AppServices['linking']): LinkingOptions<ScreenParams> {
  return {
    prefixes,
    // `InviteLinkProvider` opens invite links.
    filter: (url) => findInviteCode(url) === undefined,
    // Home lies under every linked screen, so that Back always has a destination.
    config: { path: basePath, initialRouteName: 'Home', screens: PATHS },
  };
}
