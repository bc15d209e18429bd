import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useLanguage } from '@/hooks/useLanguage';
import { useUnsentMutationCount } from '@/hooks/useSyncedRecords';
import { signOut } from '@/services/session';
import { showFailure, showToast } from '@/services/toast';

export function AccountSettings() {
  const { t } = useTranslation();
  const account = useAccount();
  const language = useLanguage();
  const unsentCount = useUnsentMutationCount();
  const [openSheet, setOpenSheet] = useState<'accountId' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const accountId = account.session.user.id;

  function copyAccountId() {
    closeSheet();
    setStringAsync(accountId).then(() => showToast(t('profile.copied')), showFailure);
  }

  return (
    <>
      <ListGroup title={t('profile.account')}>
        <ListRow
          icon="language-outline"
          label={t('profile.language.title')}
          value={t(`profile.language.${language}`)}
          onPress={() => router.navigate('/settings/language')}
        />
        <ListRow
          icon="finger-print-outline"
          label={t('profile.accountId')}
          value={t('profile.copy')}
          onPress={() => setOpenSheet('accountId')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('profile.signOut.label')}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          destructive
          icon="trash-outline"
          label={t('profile.deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListGroup>

      {openSheet === 'accountId' && (
        <Sheet
          title={t('profile.accountId')}
          subtitle={t('profile.accountIdMessage')}
          onClose={closeSheet}
          footer={<Button icon="copy-outline" label={t('profile.copy')} onPress={copyAccountId} />}
        >
          <Text
            selectable
            variant="label"
            weight="medium"
            className="rounded-field bg-fill p-3.5 text-center"
          >
            {accountId}
          </Text>
        </Sheet>
      )}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('profile.signOut.title')}
          message={
            unsentCount > 0
              ? t('profile.signOut.unsent', { count: unsentCount })
              : t('profile.signOut.message')
          }
          confirmLabel={t('profile.signOut.label')}
          confirmVariant={unsentCount > 0 ? 'danger' : 'primary'}
          onConfirm={() => signOut(account).catch(showFailure)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
