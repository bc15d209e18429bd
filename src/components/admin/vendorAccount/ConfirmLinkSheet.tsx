import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAdminVendors, useSetVendorOwner } from '@/hooks/useAdmin';
import { ApiError, getErrorMessage } from '@/services/apiError';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/services/toast';
import type { AdminVendor, User } from '@/types/api';

import { AccountCard } from './AccountCard';

interface ConfirmLinkSheetProps {
  vendor: AdminVendor;
  user: User;
  onBack: () => void;
  onClose: () => void;
}

export function ConfirmLinkSheet({ vendor, user, onBack, onClose }: ConfirmLinkSheetProps) {
  const { t } = useTranslation();
  const linking = useSetVendorOwner(vendor.id);
  const ownedVendor = useAdminVendors().data?.find(({ id }) => id === user.vendorId);
  const replacesOwner = !ownedVendor && vendor.ownerUserId !== null && vendor.ownerUserId !== user.id;
  const isAccountRefused = linking.error instanceof ApiError && 'userId' in linking.error.fieldErrors;

  function linkAccount() {
    linking.mutate(user.id, {
      onSuccess: () => {
        onClose();
        playSuccessHaptic();
        showToast(t('admin.account.linked'));
      },
    });
  }

  return (
    <Sheet
      title={t('admin.account.confirmTitle')}
      subtitle={t('admin.account.confirmMessage', { vendorName: vendor.name })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('admin.account.confirm')}
            disabled={ownedVendor !== undefined}
            busy={linking.isPending}
            onPress={linkAccount}
          />
          <Button variant="secondary" label={t('admin.account.useAnother')} onPress={onBack} />
        </>
      }
    >
      <AccountCard user={user} />
      {replacesOwner && <Notice tone="amber" icon="warning" message={t('admin.account.replacesOwner')} />}
      {ownedVendor && (
        <Notice
          tone="red"
          message={
            ownedVendor.id === vendor.id
              ? t('admin.account.alreadyOwner')
              : t('admin.account.ownsOther', { vendorName: ownedVendor.name })
          }
        />
      )}
      {linking.isError && (
        <Notice
          tone="red"
          message={isAccountRefused ? t('admin.account.unavailable') : getErrorMessage(linking.error)}
        />
      )}
    </Sheet>
  );
}
