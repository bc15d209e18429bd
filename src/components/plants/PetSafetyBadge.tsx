import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function PetSafetyBadge({ petSafe }: { petSafe: boolean }) {
  const { t } = useTranslation();
  return petSafe ? (
    <Badge tone="green" icon="paw" label={t('plants.petSafe')} />
  ) : (
    <Badge tone="amber" icon="warning" label={t('plants.keepAwayFromPets')} />
  );
}
