import type { DevApi } from '../../api/createDevApi';
import type { FakeDeviceControls } from '../../device/createFakeDevice';
import type { FakePhone } from '../../device/fakePhone';

export interface PanelProps {
  phone: FakePhone;
  controls: FakeDeviceControls;
  api: DevApi;
}
