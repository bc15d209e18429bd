import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useLinkedAccount, useSetVendorOwner } from '@/hooks/useAdmin';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorMessage } from '@/services/apiError';
import { showFailure, showToast } from '@/services/toast';
import type { AdminVendor } from '@/types/api';

import { EntryRowSkeleton } from '../list/EntryListSkeleton';
import { AccountCard } from './AccountCard';
import { LinkAccountSheet } from './LinkAccountSheet';

/** The listing's linked account. Linking and unlinking take effect at once, independently of the form's Save. */
export function VendorAccount({ vendor }: { vendor: AdminVendor | undefined }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 pt-2">
      <SectionHeader title={t('admin.account.title')} />
      {vendor ? <AccountControls vendor={vendor} /> : <Notice message={t('admin.account.saveFirst')} />}
    </View>
  );
}

function AccountControls({ vendor }: { vendor: AdminVendor }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const unlinking = useSetVendorOwner(vendor.id);
  const [openSheet, setOpenSheet] = useState<'link' | 'unlink' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function unlinkAccount() {
    unlinking.mutate(null, {
      onSuccess: () => {
        closeSheet();
        showToast(t('admin.account.unlinked'));
      },
      onError: showFailure,
    });
  }

  return (
    <>
      {vendor.ownerUserId ? (
        <View>
          <LinkedAccount userId={vendor.ownerUserId} />
          <View className="flex-row flex-wrap justify-between gap-x-5 px-1">
            <TextButton
              icon="swap-horizontal"
              label={t('admin.account.change')}
              disabled={isOffline}
              onPress={() => setOpenSheet('link')}
            />
            <TextButton
              icon="unlink"
              tone="danger"
              label={t('admin.account.unlink')}
              disabled={isOffline}
              onPress={() => setOpenSheet('unlink')}
            />
          </View>
        </View>
      ) : (
        <>
          <Notice tone="amber" message={t('admin.account.none')} />
          <Button
            variant="secondary"
            size="small"
            icon="link"
            label={t('admin.account.link')}
            disabled={isOffline}
            onPress={() => setOpenSheet('link')}
          />
        </>
      )}
      {openSheet === 'link' && <LinkAccountSheet vendor={vendor} onClose={closeSheet} />}
      {openSheet === 'unlink' && (
        <ConfirmSheet
          title={t('admin.account.unlinkTitle')}
          message={t('admin.account.unlinkMessage', { vendorName: vendor.name })}
          confirmLabel={t('admin.account.unlink')}
          busy={unlinking.isPending}
          onConfirm={unlinkAccount}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function LinkedAccount({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { data: user, error, refetch } = useLinkedAccount(userId);
  if (user) return <AccountCard user={user} />;
  return error ? (
    <Notice tone="red" message={getErrorMessage(error)}>
      <TextButton label={t('common.retry')} onPress={() => refetch()} />
    </Notice>
  ) : (
    <Card role="progressbar" aria-label={t('common.loading')} accessible>
      <EntryRowSkeleton />
    </Card>
  );
}
