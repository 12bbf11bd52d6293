import type { ReactElement } from 'react';
import { Pressable } from '../primitives/Pressable';
import { SWITCH_HEIGHT, SwitchTrack } from './SwitchTrack';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** `label` is for screen readers only. */
export function Switch({ label, value, onChange, isDisabled = false }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      minSize={SWITCH_HEIGHT}
      onPress={() => onChange(!value)}
    >
      <SwitchTrack isOn={value} isDisabled={isDisabled} />
    </Pressable>
  );
}
