import { createPhoneServices } from '@portal/patient/phone/phone-services';
import { createApp } from '@portal/patient/src/create-app';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp(createPhoneServices()));
