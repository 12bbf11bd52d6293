import { submitUnlockPassword } from '../browser/signIn';
import type { BiometricOutcome } from '../device/fakePhone';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { linkInsurancePlan } from './linkPlans';
import { acceptBiometricOffer, enrolFaceId } from './settingsSteps';

const SIX_MINUTES_MS = 360_000;

function lockApp({ app }: EntryContext): Promise<void> {
  return app.controlDevice('spendTimeInBackground', SIX_MINUTES_MS);
}

function defineBiometricLockEntry(name: string, outcome: BiometricOutcome | 'enrolmentChanged'): CatalogueEntry {
  return {
    name,
    route: 'Home',
    start: 'newMember',
    isFullest: true,
    arrange: (context) => Promise.all([linkInsurancePlan(context), enrolFaceId(context)]),
    async steps(context) {
      await acceptBiometricOffer(context);
      await (outcome === 'enrolmentChanged'
        ? context.app.controlDevice('changeBiometricEnrolment')
        : context.app.controlDevice('queueBiometricOutcomes', outcome));
      await lockApp(context);
    },
  };
}

// The lock and the offer cover a route instead of being one.
export const lockEntries: CatalogueEntry[] = [
  { name: 'lock-biometric-offer', route: 'Home', start: 'demoMember', isFullest: true, arrange: enrolFaceId },
  defineBiometricLockEntry('lock-biometric', 'cancelled'),
  defineBiometricLockEntry('lock-biometric-failed', 'lockedOut'),
  defineBiometricLockEntry('lock-enrolment-changed', 'enrolmentChanged'),
  { name: 'lock-cold-start', route: 'Home', start: 'demoMember', steps: ({ app }) => app.restart() },
  {
    name: 'lock-wrong-password',
    route: 'Home',
    start: 'newMember',
    async steps(context) {
      await lockApp(context);
      await submitUnlockPassword(context.app, 'not my password');
    },
  },
  {
    name: 'lock-offline-attempts-used',
    route: 'Home',
    start: 'demoMember',
    async steps(context) {
      await context.app.controlDevice('setOnline', false);
      await lockApp(context);
      for (let attemptNumber = 1; attemptNumber <= 6; attemptNumber += 1) {
        await submitUnlockPassword(context.app, `attempt ${attemptNumber}`);
        await context.app.waitUntilIdle();
      }
    },
  },
  {
    name: 'lock-forgot-password',
    route: 'Home',
    start: 'demoMember',
    async steps(context) {
      await lockApp(context);
      await context.app.press('auth.forgotPassword');
    },
  },
];
