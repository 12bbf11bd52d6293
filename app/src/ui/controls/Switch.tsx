import type { ReactElement } from 'react';
import { Pressable } from '../primitives/Pressable';
import { SWITCH_HEIGHT, SwitchTrack } from './SwitchTrack';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** `label` is for screen readers only. */
export function Switch({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      minSize={SWITCH_HEIGHT}
      onPress={() => onChange(!value)}
    >
      <SwitchTrack isOn={value} />
    </Pressable>
  );
}
