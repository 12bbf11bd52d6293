import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { BiometricsSection } from './BiometricsSection';
import { ClaimsSection } from './ClaimsSection';
import { ConnectivitySection } from './ConnectivitySection';
import { DisplaySection } from './DisplaySection';
import { InboxSection } from './InboxSection';
import { LifecycleSection } from './LifecycleSection';
import type { PanelProps } from './PanelProps';
import { PaymentsSection } from './PaymentsSection';
import { PermissionsSection } from './PermissionsSection';

const queryClient = new QueryClient({ defaultOptions: { queries: { refetchInterval: 2000, retry: false } } });

export function Panel({ phone, controls, api }: PanelProps): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <div>
        <ConnectivitySection phone={phone} controls={controls} />
        <PermissionsSection phone={phone} controls={controls} />
        <BiometricsSection phone={phone} controls={controls} />
        <LifecycleSection phone={phone} controls={controls} />
        <DisplaySection phone={phone} />
      </div>
      <div>
        <InboxSection api={api} />
        <PaymentsSection api={api} controls={controls} />
        <ClaimsSection api={api} controls={controls} />
      </div>
    </QueryClientProvider>
  );
}
