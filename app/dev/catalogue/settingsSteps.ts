import type { ParseKeys } from 'i18next';
import type { EntryContext } from './CatalogueEntry';

export async function openMoreRow({ app }: EntryContext, key: ParseKeys): Promise<void> {
  await app.press('tabs.more');
  await app.pressLabel(new RegExp(`^${app.t(key)}`));
}

/** An `arrange` step, after which the sign-in ends on the biometric offer. */
export function enrolFaceId({ app }: EntryContext): Promise<void> {
  return app.controlDevice('setBiometryType', 'faceId');
}

export async function acceptBiometricOffer({ app }: EntryContext): Promise<void> {
  await app.press('biometrics.turnOn');
  await app.waitForText('biometrics.enabled');
}
