import { registerRootComponent } from 'expo';
import { createReleaseServices } from './phone/release-services';
import { createApp } from './src/create-app';

registerRootComponent(createApp(createReleaseServices()));
