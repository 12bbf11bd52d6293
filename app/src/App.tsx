import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { DeviceViewsContext, type DeviceViews } from './device/DeviceViews';
import { RecoveryScreen } from './features/recovery/RecoveryScreen';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './RootNavigator';
import { ServicesProvider } from './services/ServicesProvider';
import { ThemeProvider } from './ui';

interface AppProps {
  device: Device;
  apiUrl: string;
  views: DeviceViews;
}

/** The entry point renders this inside a safe area provider. */
export function App({ device, apiUrl, views }: AppProps): ReactElement {
  const [i18n] = useState(() => createI18n(device.getLanguage()));

  return (
    <GestureHandlerRootView style={styles.root}>
      <DeviceContext value={device}>
        <DeviceViewsContext value={views}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <ServicesProvider apiUrl={apiUrl} i18n={i18n}>
                  <RootNavigator />
                </ServicesProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </DeviceViewsContext>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
