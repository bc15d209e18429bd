import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '@/components/layout/DiscardChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { VendorIdentity } from '@/components/vendors/VendorIdentity';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequestForm } from '@/hooks/useRequestForm';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/services/toast';
import type { Estimate, Vendor } from '@/types/api';

import { FooterNotice } from './FooterNotice';
import { RequestFields } from './RequestFields';

interface RequestFormProps {
  vendor: Vendor;
  estimates: readonly Estimate[];
  initialEstimate?: Estimate;
}

export function RequestForm({ vendor, estimates, initialEstimate }: RequestFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, formState, selectEstimate, submitRequest, isSent, openRequest } = useRequestForm(
    vendor,
    initialEstimate,
  );
  const failureMessage = formState.errors.root?.message;

  useEffect(() => {
    if (!isSent) return;
    playSuccessHaptic();
    showToast(t('quotes.form.sent'));
    router.dismissTo('/quotes');
  }, [isSent, t]);

  const banner = openRequest ? (
    <FooterNotice message={t('quotes.form.openRequest')}>
      <TextButton
        label={t('quotes.form.viewRequest')}
        onPress={() => router.navigate(`/quotes/${openRequest.id}`)}
      />
    </FooterNotice>
  ) : (
    failureMessage !== undefined && <FooterNotice message={failureMessage} />
  );

  return (
    <Screen header={<TopBar title={t('quotes.form.title')} />} offlineMessage={t('quotes.form.offline')}>
      <ScreenScroll>
        <VendorIdentity vendor={vendor} />
        <RequestFields control={control} estimates={estimates} onSelectEstimate={selectEstimate} />
      </ScreenScroll>
      <Footer banner={banner}>
        {/* A sent form stays open if the user keeps unsaved changes on a screen below it. */}
        <Button
          label={isSent ? t('quotes.form.sent') : t('quotes.form.submit')}
          disabled={isOffline || isSent}
          busy={formState.isSubmitting}
          onPress={submitRequest}
          className="flex-1"
        />
      </Footer>
      <DiscardChangesGuard hasChanges={formState.isDirty && !isSent} />
    </Screen>
  );
}
