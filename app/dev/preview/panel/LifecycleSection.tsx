import type { ReactElement } from 'react';
import type { PanelProps } from './PanelProps';

const MINUTE_MS = 60_000;

export function LifecycleSection({ phone, controls }: Omit<PanelProps, 'api'>): ReactElement {
  function reinstallApp(): void {
    controls.reinstallApp();
    phone.setState({ wallClockOffsetMs: 0 });
    location.reload();
  }

  return (
    <section>
      <h2>App</h2>
      <button onClick={() => controls.spendTimeInBackground(MINUTE_MS)}>1 min in background</button>
      <button onClick={() => controls.spendTimeInBackground(6 * MINUTE_MS)}>6 min in background</button>
      <button onClick={() => location.reload()}>Restart</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </section>
  );
}
