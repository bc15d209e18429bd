import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui/FactRow';
import { ListGroup } from '@/components/ui/ListGroup';
import type { Material } from '@/types/api';
import { formatNumber, formatPriceRange } from '@/utils/formatNumber';

export function MaterialFacts({ material }: { material: Material }) {
  const { t } = useTranslation();
  const { unit, installedMinInrPerSqft: installedMin, installedMaxInrPerSqft: installedMax } = material;
  const perSqft = t('materials.perUnit', { unit: t('enums.unit.sqft') });
  const coverage = t('materials.coverageValue', {
    area: formatNumber(material.coveragePerUnitSqft, 2),
    unit: t(`enums.unit.${unit}`),
  });

  return (
    <ListGroup title={t('materials.goodToKnow')}>
      <FactRow
        label={t('materials.climates')}
        value={material.climates.map((zone) => t(`enums.climateZone.${zone}`)).join(', ')}
      />
      <FactRow
        label={t('materials.surfaces')}
        value={material.surfaces.map((surface) => t(`enums.surface.${surface}`)).join(', ')}
      />
      <FactRow
        label={t('materials.wetRooms')}
        value={t(material.wetAreaSafe ? 'materials.wetSafe' : 'materials.notWetSafe')}
      />
      {unit !== 'sqft' && <FactRow label={t('materials.coverage')} value={coverage} />}
      {installedMin !== null && installedMax !== null && (
        <FactRow
          label={t('materials.installed')}
          value={`${formatPriceRange(installedMin, installedMax)} ${perSqft}`}
        />
      )}
      {material.aliases.length > 0 && (
        <FactRow label={t('materials.aliases')} value={material.aliases.join(', ')} />
      )}
    </ListGroup>
  );
}
