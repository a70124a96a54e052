// This import must stay first.
import './src/native/installGlobals';

import { createNativePlatform } from './src/native/createNativePlatform';
import { registerApp } from './src/registerApp';

// app.config.ts fails a release build in which the variable is not an https URL.
registerApp(createNativePlatform(process.env.EXPO_PUBLIC_SERVER_URL ?? ''));
