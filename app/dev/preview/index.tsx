import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createDevApi } from '../api/createDevApi';
import { createFakeDevice } from '../device/createFakeDevice';
import { BrowserPdfView } from './BrowserPdfView';
import { BrowserStackView } from './BrowserStackView';
import { emulateFontScale } from './emulateFontScale';
import { loadPersistentPhone } from './loadPersistentPhone';
import { Panel } from './panel/Panel';
import { SafeAreaProvider } from './SafeAreaProvider';

const VIEWS = { StackView: BrowserStackView, PdfView: BrowserPdfView };

const phone = loadPersistentPhone();
const { device, controls } = createFakeDevice(phone);
window.deviceControls = controls;
emulateFontScale(phone.getState().fontScale);

const appContainer = document.getElementById('root');
if (appContainer) {
  createRoot(appContainer).render(
    <SafeAreaProvider>
      <App device={device} apiUrl={window.apiUrl} views={VIEWS} />
    </SafeAreaProvider>,
  );
}

// The panel belongs to the page around the phone's frame. The catalogue opens the frame alone.
const panelContainer = window.parent.document.getElementById('panel');
if (panelContainer) {
  // A new element, because the previous one keeps the React root of the frame's previous load.
  const panelRoot = window.parent.document.createElement('div');
  panelContainer.replaceChildren(panelRoot);
  createRoot(panelRoot).render(<Panel phone={phone} controls={controls} api={createDevApi(window.apiUrl)} />);
}
