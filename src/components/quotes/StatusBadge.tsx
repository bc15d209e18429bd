import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { QuoteStatus } from '@/types/api';

const APPEARANCES: Record<QuoteStatus, { tone: BadgeTone; icon?: IconName }> = {
  sent: { tone: 'amber', icon: 'paper-plane-outline' },
  viewed: { tone: 'blue', icon: 'eye-outline' },
  quoted: { tone: 'green', icon: 'checkmark' },
  declined: { tone: 'red' },
  withdrawn: { tone: 'neutral' },
};

/** To the vendor, a sent request is a new one. */
export function StatusBadge({ status, viewer }: { status: QuoteStatus; viewer: 'homeowner' | 'vendor' }) {
  const { t } = useTranslation();
  if (viewer === 'vendor' && status === 'sent') {
    return <Badge tone="amber" icon="mail-unread-outline" label={t('quotes.inbox.new')} />;
  }
  return <Badge {...APPEARANCES[status]} label={t(`quotes.status.${status}`)} />;
}
