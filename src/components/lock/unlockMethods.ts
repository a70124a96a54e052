import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { UnlockMethod } from '../../platform/device';

const BIOMETRIC_DESCRIPTION = 'Your phone will ask for it next. Your passcode always works too.';
const PASSCODE = {
  name: 'your passcode',
  icon: LockKeyhole,
  description: 'The same one that unlocks this phone. There is no new password to remember.',
};

export const UNLOCK_METHODS: Record<
  UnlockMethod,
  { name: string; icon: LucideIcon; description: string }
> = {
  faceId: { name: 'Face ID', icon: ScanFace, description: BIOMETRIC_DESCRIPTION },
  touchId: { name: 'Touch ID', icon: Fingerprint, description: BIOMETRIC_DESCRIPTION },
  biometrics: {
    name: 'fingerprint or face',
    icon: Fingerprint,
    description: BIOMETRIC_DESCRIPTION,
  },
  passcode: PASSCODE,
  none: PASSCODE,
};
