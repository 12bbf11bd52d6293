import type { i18n } from 'i18next';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDevice } from '../device/DeviceContext';
import { createServices, type Services } from './createServices';
import { ServicesContext } from './ServicesContext';

interface ServicesProviderProps {
  apiUrl: string;
  i18n: i18n;
  children: ReactNode;
}

/** Renders nothing until the encrypted storage is open. A failure to open it goes to the error boundary. */
export function ServicesProvider({ apiUrl, i18n, children }: ServicesProviderProps): ReactElement | null {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    createServices(device, apiUrl, i18n).then(setServices, showBoundary);
  }, [device, apiUrl, i18n, showBoundary]);

  useEffect(() => () => services?.close(), [services]);

  return services ? <ServicesContext value={services}>{children}</ServicesContext> : null;
}
