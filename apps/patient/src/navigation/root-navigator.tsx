import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { CreateAccountScreen } from '../features/auth/create-account-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { HomeScreen } from '../features/home/home-screen';
import { AddPatientScreen } from '../features/patients/add-patient-screen';
import { PatientSwitcherScreen } from '../features/patients/patient-switcher-screen';
import { SelectedPatientProvider } from '../features/patients/selected-patient-provider';
import { SettingsScreen } from '../features/settings/settings-screen';
import type { Account } from '../session/account';
import { AccountProvider } from '../session/account-context';
import { sessionStateAtom } from '../session/session-manager';
import type { ScreenParams } from './screen-params';

const Stack = createNativeStackNavigator<ScreenParams>();

function renderSignedOutScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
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
    </Stack.Group>
  );
}

export function RootNavigator() {
  const session = useAtomValue(sessionStateAtom);
  if (session.status === 'restoring') return null;
  const account = session.status === 'signedIn' ? session.account : undefined;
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
