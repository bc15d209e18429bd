import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { deleteAccount } from '@/services/session';
import { showFailure, showToast } from '@/services/toast';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = useIsOffline();
  const [typedWord, setTypedWord] = useState('');
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('profile.deletion.done')),
    onError: showFailure,
  });

  return (
    <Screen header={<TopBar />} offlineMessage={t('profile.deletion.offline')}>
      <ScreenScroll>
        <View className="h-16 w-16 items-center justify-center rounded-card bg-red-fill">
          <Icon name="trash-outline" size={28} color="danger" />
        </View>
        <Text role="heading" variant="display" className="max-w-[280px]">
          {t('profile.deletion.title')}
        </Text>
        <Text tone="secondary">{t('profile.deletion.message')}</Text>
        <TextField
          label={t('profile.deletion.confirmLabel', { word: CONFIRMATION_WORD })}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </ScreenScroll>
      <Footer>
        <Button
          variant="danger"
          label={t('profile.deletion.submit')}
          disabled={isOffline || typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
          busy={deletion.isPending}
          onPress={() => deletion.mutate(account)}
          className="flex-1"
        />
      </Footer>
    </Screen>
  );
}
