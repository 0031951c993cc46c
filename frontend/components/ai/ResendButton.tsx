import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RESEND_DELAY_SECONDS } from '../../domain/ai/signIn';
import { useServices } from '../../hooks/useStore';
import { AppText } from '../AppText';
import { Button } from '../Button';

const SECOND_MS = 1000;

interface Props {
  /** When the last code was requested, in epoch milliseconds. */
  sentAt: number;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAt, ...buttonProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const [now, setNow] = useState(sentAt);
  // The count derives from the clock, because timers pause while the user is in the mail app.
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(0, now - sentAt) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const interval = setInterval(() => setNow(device.getNow()), SECOND_MS);
    return () => clearInterval(interval);
  }, [device, isWaiting]);

  if (!isWaiting) return <Button variant="text" label={t('ai.signIn.code.resend')} {...buttonProps} />;
  return (
    <AppText variant="secondary" color="onSurfaceVariant" align="center">
      {t('ai.signIn.code.resendIn', { seconds: remainingSeconds })}
    </AppText>
  );
}
