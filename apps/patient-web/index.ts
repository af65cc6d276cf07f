import { createApp } from '@portal/patient/src/create-app';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './src/browser-services';

registerRootComponent(createApp(createBrowserServices(window.location.origin)));
