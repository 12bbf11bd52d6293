import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { BiometryType } from '../../device/Device';
import type { IconComponent } from '../../ui';

export const BIOMETRY_ICONS: Record<BiometryType, IconComponent> = {
  faceId: ScanFace,
  face: ScanFace,
  touchId: FingerprintPattern,
  fingerprint: FingerprintPattern,
};
