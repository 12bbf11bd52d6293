import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PanelProps } from './PanelProps';

export function InboxSection({ api }: Pick<PanelProps, 'api'>): ReactElement {
  const { data: emails, error } = useQuery({ queryKey: ['emails'], queryFn: () => api.listEmails() });
  return (
    <section>
      <h2>Email inbox</h2>
      {error && <p role="alert">{error.message}</p>}
      {emails?.length === 0 && <small>Emails that the server sends appear here.</small>}
      <ul>
        {emails?.map((email, index) => (
          <li key={email.messageId}>
            <details open={index === 0}>
              <summary>{email.subject}</summary>
              <small>To {email.to}</small>
              <pre>{email.text}</pre>
            </details>
          </li>
        ))}
      </ul>
    </section>
  );
}
