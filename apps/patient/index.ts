import { registerRootComponent } from 'expo';
import { createPhoneNotifier } from './phone/notifier';
import { createPhoneServices } from './phone/phone-services';
import { createApp } from './src/create-app';

registerRootComponent(createApp({ ...createPhoneServices(), notifier: createPhoneNotifier() }));
