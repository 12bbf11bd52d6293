import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PLATFORM_PERMISSIONS = {
  camera: { ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA },
  location: { ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE, android: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION },
};

/** Resolves whether the permission is granted. The system prompts only while it still may. */
export async function requestPermission(name: keyof typeof PLATFORM_PERMISSIONS): Promise<boolean> {
  const { ios, android } = PLATFORM_PERMISSIONS[name];
  return (await request(Platform.OS === 'ios' ? ios : android)) === RESULTS.GRANTED;
}
