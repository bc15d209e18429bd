import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useUser } from '@/hooks/useUser';
import type { Plant } from '@/types/api';

/** Names the plants that are not pet safe. It renders nothing for a user without pets. */
export function PetWarning({ plants }: { plants: readonly Plant[] }) {
  const { t } = useTranslation();
  const { hasPets } = useUser();
  const unsafePlantNames = plants.filter((plant) => !plant.petSafe).map((plant) => plant.name);
  if (!hasPets || unsafePlantNames.length === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="paw"
      message={t('plants.petWarning', { names: unsafePlantNames.join(', ') })}
    />
  );
}
