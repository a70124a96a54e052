// The development build: the phone's own adapters, with the simulated store and the local server.
import '../src/native/installGlobals';

import Constants from 'expo-constants';

import { createNativePlatform } from '../src/native/createNativePlatform';
import { registerApp } from '../src/registerApp';
import { getDevServerUrl } from './serverUrl';
import { createSimulatedBilling } from './stand-ins/simulatedBilling';
import { createPhoneStore } from './stand-ins/simulatedPhone';

const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerApp({
  ...createNativePlatform(getDevServerUrl(bundlerHost)),
  billing: createSimulatedBilling(createPhoneStore()),
});
