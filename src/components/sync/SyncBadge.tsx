import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useUnsentMutation } from '@/hooks/useSyncedRecords';
import type { SyncedResource } from '@/services/sync/resources';

/** Marks a record with an unsent or refused edit, and renders nothing for a synced one. */
export function SyncBadge({ resource, recordKey }: { resource: SyncedResource; recordKey: string }) {
  const { t } = useTranslation();
  const mutation = useUnsentMutation(resource, recordKey);
  if (!mutation) return null;
  return mutation.refusal ? (
    <Badge tone="red" icon="alert-circle" label={t('common.sync.refused')} />
  ) : (
    <Badge tone="amber" icon="cloud-upload-outline" label={t('common.sync.waiting')} />
  );
}
