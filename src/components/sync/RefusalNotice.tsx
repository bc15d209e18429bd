import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/useAccount';
import { useUnsentMutation } from '@/hooks/useSyncedRecords';
import { getRefusalMessage } from '@/services/apiError';
import type { SyncedResource } from '@/services/sync/resources';
import { showFailure } from '@/services/toast';

/** For a record's own screen: why the server refused its edit, with Retry and Discard. */
export function RefusalNotice({ resource, recordKey }: { resource: SyncedResource; recordKey: string }) {
  const { t } = useTranslation();
  const { mutations, syncQueue } = useAccount();
  const mutation = useUnsentMutation(resource, recordKey);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!mutation?.refusal) return null;

  const resendMutation = () =>
    mutations.put({ ...mutation, refusal: undefined }).then(() => syncQueue.flush(), showFailure);

  return (
    <Notice
      tone="red"
      icon="alert-circle"
      message={t('common.sync.refusedNotice', { reason: getRefusalMessage(mutation.refusal) })}
    >
      <TextButton label={t('common.retry')} onPress={resendMutation} />
      <TextButton tone="danger" label={t('common.sync.discard')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('common.sync.discardTitle')}
          message={t('common.sync.discardMessage')}
          confirmLabel={t('common.sync.discard')}
          onConfirm={() => {
            setIsConfirming(false);
            mutations.remove(mutation).catch(showFailure);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
