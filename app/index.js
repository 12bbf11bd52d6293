import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { NativePdfView } from './src/device/native/NativePdfView';
import { NativeStackView } from './src/navigation/NativeStackView';

const device = createNativeDevice();
const views = { StackView: NativeStackView, PdfView: NativePdfView };

/** `AppDelegate.swift` and `MainActivity.kt` pass `apiUrl` from the build's settings. */
function PhoneApp({ apiUrl }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App device={device} apiUrl={apiUrl} views={views} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(name, () => PhoneApp);
