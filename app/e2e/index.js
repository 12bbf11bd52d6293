import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name } from '../app.json';
import { App } from '../src/App';
import { createNativeDevice } from '../src/device/native/createNativeDevice';
import { NativePdfView } from '../src/device/native/NativePdfView';
import { NativeStackView } from '../src/navigation/NativeStackView';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import ports from './ports.json';

// Detox has no airplane mode and cannot drive the system camera or picker. Everything else is native.
const nativeDevice = createNativeDevice();
const device = {
  ...nativeDevice,
  ...createFakeConnectivity(nativeDevice),
  picker: createFakePhotoPicker(nativeDevice),
};
const views = { StackView: NativeStackView, PdfView: NativePdfView };

function DetoxApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App device={device} apiUrl={`http://127.0.0.1:${ports.api}`} views={views} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(name, () => DetoxApp);
