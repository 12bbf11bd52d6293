import type * as Pdfjs from 'unpdf/pdfjs';
import type { FakeDeviceControls } from '../device/createFakeDevice';

/** The `localStorage` key of the phone's state, as JSON. Missing fields take their defaults. */
export const PHONE_STORAGE_KEY = 'tandem.phone';

declare global {
  interface Window {
    /** Set by the preview server. */
    apiUrl: string;
    /** Set by phone.html. */
    importPdfjs: () => Promise<typeof Pdfjs>;
    /** Set by the preview's entry point, for browser automation. */
    deviceControls: FakeDeviceControls;
  }
}
