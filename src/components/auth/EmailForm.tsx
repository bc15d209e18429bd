import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { createEmailFormSchema } from '@/domain/signIn';
import { getFieldErrorMessage } from '@/services/apiError';
import { requestSignInCode } from '@/services/session';

export function EmailForm() {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: '' },
    resolver: yupResolver(createEmailFormSchema(t)),
  });
  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      const { challengeId } = await requestSignInCode(email);
      router.navigate({ pathname: '/sign-in-code', params: { email, challengeId } });
    } catch (error) {
      setError('email', { message: getFieldErrorMessage(error, 'email') });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : submitEmail}
      />
      <Button label={t('auth.sendCode')} busy={formState.isSubmitting} onPress={submitEmail} />
    </>
  );
}
