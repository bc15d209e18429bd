import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/ui/Badge';

function getScoreTone(score: number): BadgeTone {
  if (score <= 2) return 'green';
  return score === 3 ? 'amber' : 'red';
}

export const CarbonBadge = memo(function CarbonBadge({ score }: { score: number }) {
  const { t } = useTranslation();
  return <Badge tone={getScoreTone(score)} icon="leaf" label={t('materials.carbonScore', { score })} />;
});
