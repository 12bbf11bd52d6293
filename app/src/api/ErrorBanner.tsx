import type { ReactElement } from 'react';
import { Banner, type Action } from '../ui';
import { useErrorMessage, type DisplayableError } from './useErrorMessage';

interface ErrorBannerProps {
  error: DisplayableError | null | undefined;
  action?: Action;
}

export function ErrorBanner({ error, action }: ErrorBannerProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="error" message={getErrorMessage(error)} action={action} /> : null;
}
