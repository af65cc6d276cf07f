import { createLocalNotifier } from '@portal/dev-notifier/local-notifier';
import { createPhoneServices } from '@portal/patient/phone/phone-services';
import { createApp } from '@portal/patient/src/create-app';
import { registerRootComponent } from 'expo';
import { createStore } from 'jotai';
import { createPhoneNotificationCenter } from './notification-center';

const appStore = createStore();
const notifier = createLocalNotifier(appStore, createPhoneNotificationCenter());

registerRootComponent(createApp({ ...createPhoneServices(), notifier }, appStore));
