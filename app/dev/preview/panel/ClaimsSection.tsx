import { listOpenClaimsEndpoint } from '@tandem/core/back-office';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OpenClaimItem } from './OpenClaimItem';
import type { PanelProps } from './PanelProps';
import { returnToApp } from './returnToApp';

export function ClaimsSection({ api, controls }: Pick<PanelProps, 'api' | 'controls'>): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['openClaims'],
    queryFn: () => api.callBackOffice(listOpenClaimsEndpoint, { query: {} }),
  });
  return (
    <section>
      <h2>Open claims</h2>
      {error && <p role="alert">{error.message}</p>}
      {data?.claims.length === 0 && <small>Submitted claims wait here for a decision.</small>}
      <ul>
        {data?.claims.toReversed().map((claim) => (
          <OpenClaimItem key={claim.id} api={api} claim={claim} onChanged={() => returnToApp(controls)} />
        ))}
      </ul>
    </section>
  );
}
