import { getStringAsync } from 'expo-clipboard';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { parseAccountId } from '@/domain/admin/parsing';
import { useAccountLookup } from '@/hooks/useAdmin';
import { ApiError, getErrorMessage } from '@/services/apiError';
import { showFailure } from '@/services/toast';
import type { AdminVendor } from '@/types/api';

import { ConfirmLinkSheet } from './ConfirmLinkSheet';

/** Asks for an account ID, then shows whose account it is for confirmation. */
export function LinkAccountSheet({ vendor, onClose }: { vendor: AdminVendor; onClose: () => void }) {
  const { t } = useTranslation();
  const lookup = useAccountLookup();
  const { control, handleSubmit, setError, setValue } = useForm({ defaultValues: { idText: '' } });

  function showLookupError(error: Error) {
    const isUnknown = error instanceof ApiError && error.status === 404;
    setError('idText', {
      message: isUnknown ? t('admin.account.unknownId') : getErrorMessage(error),
    });
  }

  const findAccount = handleSubmit(({ idText }) => {
    const userId = parseAccountId(idText);
    if (userId) lookup.mutate(userId, { onError: showLookupError });
    else setError('idText', { message: t('admin.account.invalidId') });
  });

  async function pasteAccountId() {
    const text = await getStringAsync();
    setValue('idText', parseAccountId(text) ?? text);
    await findAccount();
  }

  if (lookup.data) {
    return <ConfirmLinkSheet vendor={vendor} user={lookup.data} onBack={lookup.reset} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('admin.account.link')}
      subtitle={t('admin.account.instructions')}
      onClose={onClose}
      action={
        <TextButton
          icon="clipboard-outline"
          label={t('admin.account.paste')}
          onPress={() => pasteAccountId().catch(showFailure)}
        />
      }
      footer={<Button label={t('admin.account.find')} busy={lookup.isPending} onPress={findAccount} />}
    >
      <FormTextField
        control={control}
        name="idText"
        label={t('admin.account.id')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={findAccount}
      />
    </Sheet>
  );
}
