import { RESEND_DELAY_SECONDS, resendCodeEndpoint } from '@tandem/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { Text, TextLink, useToast } from '../../ui';

const TICK_INTERVAL_MS = 1000;

export function ResendCodeLink({ verificationId }: { verificationId: string }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { publicApi } = useServices();
  const showToast = useToast();
  // The countdown reads the clock, because timers pause while the member is in their email app.
  const [sentAtMs, setSentAtMs] = useState(() => clock.now().getTime());
  const [nowMs, setNowMs] = useState(sentAtMs);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.max(0, Math.floor((nowMs - sentAtMs) / 1000));
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    const interval = isWaiting ? setInterval(() => setNowMs(clock.now().getTime()), TICK_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [clock, isWaiting]);

  const resend = useAsyncAction(async () => {
    await publicApi.callEndpoint(resendCodeEndpoint, { body: { verificationId } });
    setSentAtMs(clock.now().getTime());
    showToast(t('auth.codeResent'));
  });

  if (isWaiting) {
    return <Text variant="secondary">{t('auth.resendCountdown', { seconds: remainingSeconds })}</Text>;
  }
  return (
    <>
      <TextLink label={t('auth.resendCode')} onPress={resend.run} />
      <ErrorBanner error={resend.error} />
    </>
  );
}
