import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PanelProps } from './PanelProps';

export function ConnectivitySection({ phone, controls }: Omit<PanelProps, 'api'>): ReactElement {
  const { isReportedConnected, isServerReachable } = useStore(phone);
  return (
    <section>
      <h2>Connectivity</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!isReportedConnected}
          onChange={(event) => controls.setOnline(!event.target.checked)}
        />
      </label>
      <label>
        Server reachable
        <input
          type="checkbox"
          checked={isServerReachable}
          onChange={(event) => controls.setServerReachable(event.target.checked)}
        />
      </label>
    </section>
  );
}
