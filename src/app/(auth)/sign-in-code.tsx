import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCode } from '@/components/auth/ResendCode';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { SIGN_IN_CODE_LENGTH } from '@/domain/signIn';
import { getErrorMessage } from '@/services/apiError';
import { signIn } from '@/services/session';

export default function SignInCodeScreen() {
  const { t } = useTranslation();
  const { email, challengeId } = useLocalSearchParams<{ email?: string; challengeId?: string }>();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSigningIn, setIsSigningIn] = useState(false);
  if (!email || !challengeId) return <Redirect href="/sign-in" />;

  const submitCode = (submittedCode: string) => {
    setIsSigningIn(true);
    signIn({ challengeId, code: submittedCode }).catch((error) => {
      setErrorMessage(getErrorMessage(error));
      setIsSigningIn(false);
    });
  };

  const changeCode = (newCode: string) => {
    if (newCode === code || isSigningIn) return;
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  };

  return (
    <Screen header={<TopBar />} offlineMessage={t('auth.offline')}>
      <ScreenScroll>
        <Text role="heading" variant="display" className="mt-3">
          {t('auth.codeTitle')}
        </Text>
        <Text tone="secondary" className="mb-2">
          {t('auth.codeSentTo')} <Text weight="semibold">{email}</Text>
          {'\n'}
          {t('auth.codeLifetime')}
        </Text>
        <CodeInput code={code} invalid={errorMessage !== null} onChange={changeCode} />
        {errorMessage && <FieldError message={errorMessage} />}
        <Button
          label={t('auth.signIn')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          busy={isSigningIn}
          onPress={() => submitCode(code)}
        />
        <ResendCode
          key={challengeId}
          email={email}
          onSent={(newChallengeId) => {
            router.setParams({ challengeId: newChallengeId });
            changeCode('');
          }}
        />
      </ScreenScroll>
    </Screen>
  );
}
