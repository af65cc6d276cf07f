import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { ChangePasswordScreen } from '../features/account/change-password-screen';
import { DeleteAccountScreen } from '../features/account/delete-account-screen';
import { DevicesScreen } from '../features/account/devices-screen';
import { EmailScreen } from '../features/account/email-screen';
import { ForgotPasswordScreen } from '../features/account/forgot-password-screen';
import { AppointmentScreen } from '../features/appointments/appointment-screen';
import { AppointmentsScreen } from '../features/appointments/appointments-screen';
import { CheckInScreen } from '../features/appointments/check-in-screen';
import { RequestAppointmentScreen } from '../features/appointments/request/request-appointment-screen';
import { RescheduleScreen } from '../features/appointments/request/reschedule-screen';
import { RecordViewsScreen } from '../features/audit/record-views-screen';
import { CreateAccountScreen } from '../features/auth/create-account-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { BroadcastScreen } from '../features/broadcasts/broadcast-screen';
import { BroadcastsScreen } from '../features/broadcasts/broadcasts-screen';
import { DataExportScreen } from '../features/data-export/data-export-screen';
import { DiscountCardScreen } from '../features/discount-card/discount-card-screen';
import { DocumentScreen } from '../features/documents/document-screen';
import { DocumentsScreen } from '../features/documents/documents-screen';
import { RecordAccessScreen } from '../features/guardianship/record-access-screen';
import { HomeScreen } from '../features/home/home-screen';
import { MessagesScreen } from '../features/messages/messages-screen';
import { ThreadScreen } from '../features/messages/thread-screen';
import { AddPatientScreen } from '../features/patients/add-patient-screen';
import { PatientSwitcherScreen } from '../features/patients/patient-switcher-screen';
import { SelectedPatientProvider } from '../features/patients/selected-patient-provider';
import { PreregistrationScreen } from '../features/preregistration/preregistration-screen';
import { ProviderScreen } from '../features/providers/provider-screen';
import { ProvidersScreen } from '../features/providers/providers-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TwoStepScreen } from '../features/two-step/two-step-screen';
import type { Account } from '../session/account';
import { AccountProvider } from '../session/account-context';
import { sessionStateAtom, signedInAccountAtom } from '../session/session-manager';
import type { ScreenParams } from './screen-params';

const Stack = createNativeStackNavigator<ScreenParams>();

function renderSignedOutScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Group>
  );
}

/** These render only while a patient is selected. */
function renderPatientScreens(account: Account) {
  return (
    <Stack.Group
      screenLayout={({ children }) => (
        <AccountProvider account={account}>
          <SelectedPatientProvider>{children}</SelectedPatientProvider>
        </AccountProvider>
      )}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="PatientSwitcher" component={PatientSwitcherScreen} />
      <Stack.Screen name="Messages" component={MessagesScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Appointments" component={AppointmentsScreen} />
      <Stack.Screen name="RequestAppointment" component={RequestAppointmentScreen} />
      <Stack.Screen name="Appointment" component={AppointmentScreen} />
      <Stack.Screen name="Reschedule" component={RescheduleScreen} />
      <Stack.Screen name="CheckIn" component={CheckInScreen} />
      <Stack.Screen name="Documents" component={DocumentsScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="Providers" component={ProvidersScreen} />
      <Stack.Screen name="Provider" component={ProviderScreen} />
      <Stack.Screen name="Preregistration" component={PreregistrationScreen} />
      <Stack.Screen name="Alerts" component={BroadcastsScreen} />
      <Stack.Screen name="Alert" component={BroadcastScreen} />
      <Stack.Screen name="DiscountCard" component={DiscountCardScreen} />
      <Stack.Screen name="RecordViews" component={RecordViewsScreen} />
      <Stack.Screen name="RecordAccess" component={RecordAccessScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
    </Stack.Group>
  );
}

/** These also work for an account without patients. */
function renderAccountScreens(account: Account) {
  return (
    <Stack.Group
      screenLayout={({ children }) => (
        <AccountProvider account={account}>{children}</AccountProvider>
      )}
    >
      <Stack.Screen name="AddPatient" component={AddPatientScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="TwoStep" component={TwoStepScreen} />
      <Stack.Screen name="AccountEmail" component={EmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}

export function RootNavigator() {
  const session = useAtomValue(sessionStateAtom);
  const account = useAtomValue(signedInAccountAtom);
  if (session.status === 'restoring') return null;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // Opens, after sign-in, a deep link that arrived before it.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {account ? renderPatientScreens(account) : renderSignedOutScreens()}
      {account && renderAccountScreens(account)}
    </Stack.Navigator>
  );
}
