import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useCountdown } from '@/hooks/useCountdown';
import { requestSignInCode } from '@/services/session';
import { showFailure, showToast } from '@/services/toast';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  onSent: (challengeId: string) => void;
}

/** The countdown starts at mount: key this component by the challenge ID. */
export function ResendCode({ email, onSent }: ResendCodeProps) {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(RESEND_DELAY_SECONDS);
  const [isSending, setIsSending] = useState(false);

  async function resendCode() {
    setIsSending(true);
    try {
      onSent((await requestSignInCode(email)).challengeId);
      showToast(t('auth.resent'));
    } catch (error) {
      showFailure(error);
      setIsSending(false);
    }
  }

  if (secondsLeft === 0)
    return <TextButton label={t('auth.resend')} disabled={isSending} onPress={resendCode} />;
  return (
    <Text variant="caption" tone="muted" className="py-3 text-center">
      {t('auth.resendIn', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}
    </Text>
  );
}
