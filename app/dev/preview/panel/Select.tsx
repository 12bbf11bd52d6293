import type { ReactElement } from 'react';

interface SelectProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value>({ label, options, value, onChange }: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={options.findIndex((option) => option.value === value)}
        onChange={(event) => {
          const option = options[event.target.selectedIndex];
          if (option) {
            onChange(option.value);
          }
        }}
      >
        {options.map((option, index) => (
          <option key={option.label} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
