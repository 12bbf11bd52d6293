import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneState } from '../../device/fakePhone';
import type { PanelProps } from './PanelProps';
import { Select } from './Select';

const LANGUAGE_OPTIONS = [
  { label: 'English', value: 'en' },
  { label: 'Français', value: 'fr' },
] as const;

const FONT_SCALE_OPTIONS = [1, 1.35, 2].map((value) => ({ label: `${value * 100}%`, value }));

export function DisplaySection({ phone }: Pick<PanelProps, 'phone'>): ReactElement {
  const { language, fontScale } = useStore(phone);

  // The app reads both settings at launch.
  function restartWithSetting(setting: Partial<PhoneState>): void {
    phone.setState(setting);
    location.reload();
  }

  return (
    <section>
      <h2>Phone settings</h2>
      <Select
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => restartWithSetting({ language: value })}
      />
      <Select
        label="Text size"
        options={FONT_SCALE_OPTIONS}
        value={fontScale}
        onChange={(value) => restartWithSetting({ fontScale: value })}
      />
    </section>
  );
}
