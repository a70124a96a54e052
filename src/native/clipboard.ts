import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../platform/device';

export const clipboard: Clipboard = { getText: () => getStringAsync() };
