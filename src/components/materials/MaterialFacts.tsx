import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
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
      <Fact
        label={t('materials.climates')}
        value={material.climates.map((zone) => t(`enums.climateZone.${zone}`)).join(', ')}
      />
      <Fact
        label={t('materials.surfaces')}
        value={material.surfaces.map((surface) => t(`enums.surface.${surface}`)).join(', ')}
      />
      <Fact
        label={t('materials.wetRooms')}
        value={t(material.wetAreaSafe ? 'materials.wetSafe' : 'materials.notWetSafe')}
      />
      {unit !== 'sqft' && <Fact label={t('materials.coverage')} value={coverage} />}
      {installedMin !== null && installedMax !== null && (
        <Fact
          label={t('materials.installed')}
          value={`${formatPriceRange(installedMin, installedMax)} ${perSqft}`}
        />
      )}
      {material.aliases.length > 0 && (
        <Fact label={t('materials.aliases')} value={material.aliases.join(', ')} />
      )}
    </ListGroup>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row gap-3 px-3.5 py-3">
      <Text variant="caption" tone="muted" className="w-[30%]">
        {label}
      </Text>
      <Text variant="caption" weight="medium" className="flex-1">
        {value}
      </Text>
    </View>
  );
}
