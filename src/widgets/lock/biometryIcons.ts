import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { BiometryType } from '../../shared/platform/Biometrics';
import type { IconComponent } from '../../shared/ui/icons/Icon';

export const BIOMETRY_ICONS: Record<BiometryType, IconComponent> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  fingerprint: FingerprintPattern,
  face: ScanFace,
  iris: ScanEye,
};
