import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailForm } from '@/components/auth/EmailForm';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { StatusBarScrim } from '@/components/layout/StatusBarScrim';
import { Logo } from '@/components/ui/Logo';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { pictures } from '@/config/pictures';

export default function SignInScreen() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-page">
      <ScreenScroll className="">
        <Picture source={pictures.courtyard} className="min-h-44 grow" />
        <View className="-mt-7 rounded-t-sheet bg-page pt-5">
          <OfflineBanner message={t('auth.offline')} />
          <View className="gap-3.5 px-5">
            <Logo />
            <Text role="heading" variant="display">
              {t('auth.title')}
            </Text>
            <EmailForm />
            <Text variant="caption" tone="muted" className="text-center">
              {t('auth.newHere')}
            </Text>
          </View>
        </View>
      </ScreenScroll>
      <StatusBarScrim />
    </View>
  );
}
