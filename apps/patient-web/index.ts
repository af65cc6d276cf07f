import { createApp } from '@portal/patient/src/create-app';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './src/browser-services';
import { enableSpaceKeyActivation } from './src/space-key';

enableSpaceKeyActivation();
registerRootComponent(createApp(createBrowserServices(window.location.origin)));
