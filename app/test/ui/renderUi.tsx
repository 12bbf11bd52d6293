import type { Language } from '@tandem/core';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import { DeviceContext } from '../../src/device/DeviceContext';
import { createI18n } from '../../src/i18n/createI18n';
import { ThemeProvider } from '../../src/ui';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Returns the providers that shared components need, on a phone whose local date is January 10, 2027. */
export function createUiWrapper(language: Language = 'en') {
  const { device } = createFakeDevice();
  const deviceWithFixedClock = { ...device, clock: { ...device.clock, now: () => new Date(2027, 0, 10, 12) } };
  const i18n = createI18n(language);

  return function UiWrapper({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <DeviceContext value={deviceWithFixedClock}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>{children}</ThemeProvider>
          </I18nextProvider>
        </DeviceContext>
      </SafeAreaProvider>
    );
  };
}

export function renderUi(element: ReactElement): void {
  render(element, { wrapper: createUiWrapper() });
}
