import type { ReactElement } from 'react';
import { ROW_STYLE, RowContent, type RowContentProps } from '../content/RowContent';
import { Pressable } from '../primitives/Pressable';
import type { ToggleProps } from './Switch';
import { SwitchTrack } from './SwitchTrack';

type SwitchRowProps = Omit<ToggleProps, 'label'> & Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'tone'>;

/** A row of a `RowGroup` that toggles wherever it is pressed. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={ROW_STYLE}
    >
      <RowContent {...content} />
      <SwitchTrack isOn={value} />
    </Pressable>
  );
}
