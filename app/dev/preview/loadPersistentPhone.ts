import { createFakePhone, type FakePhone, type PhoneState } from '../device/fakePhone';
import { PHONE_STORAGE_KEY } from './previewWindow';

/** Returns a phone whose state survives a page reload. */
export function loadPersistentPhone(): FakePhone {
  const savedJson = localStorage.getItem(PHONE_STORAGE_KEY);
  // Only this module and the browser automation write the value.
  const savedState = savedJson === null ? undefined : (JSON.parse(savedJson) as Partial<PhoneState>);
  const phone = createFakePhone(savedState ?? { biometryType: 'faceId' });
  phone.subscribe((state) => localStorage.setItem(PHONE_STORAGE_KEY, JSON.stringify(state)));
  return phone;
}
