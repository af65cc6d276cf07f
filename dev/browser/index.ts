import { createApp } from '@portal/patient/src/create-app';
import { createBrowserServices } from '@portal/patient-web/src/browser-services';
import { registerRootComponent } from 'expo';

// Metro serves the app from another port than the API. The browser tests serve both from one.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

registerRootComponent(createApp(createBrowserServices(apiUrl)));
