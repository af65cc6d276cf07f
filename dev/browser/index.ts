import { createLocalNotifier } from '@portal/dev-notifier/local-notifier';
import { createApp } from '@portal/patient/src/create-app';
import { createBrowserServices } from '@portal/patient-web/src/browser-services';
import { enableSpaceKeyActivation } from '@portal/patient-web/src/space-key';
import { registerRootComponent } from 'expo';
import { createStore } from 'jotai';
import { createBrowserNotificationCenter } from './notification-center';
import { addNotificationTray } from './notification-tray';

// Metro serves the app from another port than the API. The browser tests serve both from one.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

const appStore = createStore();
const center = createBrowserNotificationCenter();
const notifier = createLocalNotifier(appStore, center);
const App = createApp({ ...createBrowserServices(apiUrl), notifier }, appStore);

enableSpaceKeyActivation();
registerRootComponent(addNotificationTray(App, center));
