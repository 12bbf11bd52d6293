import type { ReactElement } from 'react';
import { BiometricsSection } from './BiometricsSection';
import { ConnectivitySection } from './ConnectivitySection';
import { DisplaySection } from './DisplaySection';
import { LifecycleSection } from './LifecycleSection';
import type { PanelProps } from './PanelProps';
import { PermissionsSection } from './PermissionsSection';

export function Panel({ phone, controls }: PanelProps): ReactElement {
  return (
    <>
      <ConnectivitySection phone={phone} controls={controls} />
      <PermissionsSection phone={phone} controls={controls} />
      <BiometricsSection phone={phone} controls={controls} />
      <LifecycleSection phone={phone} controls={controls} />
      <DisplaySection phone={phone} />
    </>
  );
}
