import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PanelProps } from './PanelProps';
import { Select } from './Select';

const BIOMETRY_OPTIONS = [
  { label: 'None', value: undefined },
  { label: 'Face ID', value: 'faceId' },
  { label: 'Touch ID', value: 'touchId' },
  { label: 'Face (Android)', value: 'face' },
  { label: 'Fingerprint (Android)', value: 'fingerprint' },
] as const;

const OUTCOME_OPTIONS = [
  { label: 'Match', value: 'match' },
  { label: 'No match', value: 'failed' },
  { label: 'Cancelled', value: 'cancelled' },
  { label: 'Locked out', value: 'lockedOut' },
] as const;

export function BiometricsSection({ phone, controls }: Omit<PanelProps, 'api'>): ReactElement {
  const { biometryType, biometricOutcome } = useStore(phone);
  return (
    <section>
      <h2>Biometrics</h2>
      <Select label="Enrolled" options={BIOMETRY_OPTIONS} value={biometryType} onChange={controls.setBiometryType} />
      <Select
        label="Prompt result"
        options={OUTCOME_OPTIONS}
        value={biometricOutcome}
        onChange={(outcome) => phone.setState({ biometricOutcome: outcome })}
      />
      <button onClick={controls.changeBiometricEnrolment}>Change enrolment</button>
    </section>
  );
}
