import type { IconComponent } from '../primitives/Icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** Shown only in a sheet, like `icon`. */
  description?: string;
  icon?: IconComponent;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
