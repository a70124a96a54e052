/* eslint-disable @typescript-eslint/no-require-imports -- only one of the entries may be evaluated */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./preview/previewEntry');
else require('./phoneEntry');
