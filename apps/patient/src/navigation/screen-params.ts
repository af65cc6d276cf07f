import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Params appear in URLs, so they hold only ids. */
interface ParamsByScreen {
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: undefined;

  Settings: undefined;
  TwoStep: undefined;
  AccountEmail: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  AddPatient: undefined;

  Home: undefined;
  PatientSwitcher: undefined;
  Providers: undefined;
  Provider: { providerId: string };
  Appointments: { period?: 'upcoming' | 'past'; sentId?: string } | undefined;
  RequestAppointment: { providerId?: string } | undefined;
  Appointment: { appointmentId: string };
  Reschedule: { appointmentId: string };
  Preregistration: { appointmentId: string };
  CheckIn: { appointmentId: string };
  Documents: undefined;
  Document: { documentId: string };
  Messages: undefined;
  Thread: { threadId: string };
  Alerts: undefined;
  Alert: { broadcastId: string };
  DiscountCard: undefined;
  RecordViews: undefined;
  RecordAccess: undefined;
  DataExport: undefined;
}

export type ScreenName = keyof ParamsByScreen;
export type ScreenParams = Pick<ParamsByScreen, ScreenName>;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges declarations
    interface RootParamList extends ScreenParams {}
  }
}
