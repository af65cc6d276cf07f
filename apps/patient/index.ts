import { registerRootComponent } from 'expo';
import { createPhoneServices } from './phone/phone-services';
import { createApp } from './src/create-app';

registerRootComponent(createApp(createPhoneServices()));
