import { SECOND_MS } from '@zoji/core';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { useTranslation } from '@/context/language-context';
import { formatCountdown } from '@/utils/format-duration';

interface ResendButtonProps {
  /** Device time. Only the elapsed duration matters, so a wrong device clock has no effect. */
  resendAt: number;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const [remainingMs, setRemainingMs] = useState(() => resendAt - Date.now());
  const isWaiting = remainingMs > 0;

  useEffect(() => {
    const updateRemaining = (): void => setRemainingMs(Math.max(resendAt - Date.now(), 0));
    updateRemaining();
    const timer = setInterval(updateRemaining, SECOND_MS);
    return () => clearInterval(timer);
  }, [resendAt]);

  return (
    <Button
      {...buttonProps}
      variant="ghost"
      size="small"
      disabled={isWaiting}
      title={t(isWaiting ? 'auth.code.resendIn' : 'auth.code.resend', {
        time: formatCountdown(remainingMs),
      })}
    />
  );
}
