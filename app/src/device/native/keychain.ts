import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../Device';

/** The library stores one item per service, so each name is a service. */
export const keychain: Keychain = {
  async get(name) {
    const item = await getGenericPassword({ service: name });
    return item ? item.password : undefined;
  },

  async set(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain item ${name} was not stored`);
    }
  },

  async delete(name) {
    await resetGenericPassword({ service: name });
  },
};

export async function clearKeychain(): Promise<void> {
  for (const name of await getAllGenericPasswordServices()) {
    await keychain.delete(name);
  }
}
