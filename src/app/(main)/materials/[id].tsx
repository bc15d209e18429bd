import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AskButton } from '@/components/catalog/AskButton';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Footer } from '@/components/layout/Footer';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { MaterialFacts } from '@/components/materials/MaterialFacts';
import { MaterialSummary } from '@/components/materials/MaterialSummary';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useMaterials, useMaterialsById } from '@/hooks/useCatalog';

export default function MaterialScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const materialsQuery = useMaterials();
  const material = useMaterialsById().get(id);
  if (!material) return <MissingRecordScreen query={materialsQuery} />;

  return (
    <HeroScreen
      title={material.name}
      hero={
        <Picture
          source={material.imageUrl}
          placeholderUrl={material.thumbnailUrl}
          label={material.name}
          className="aspect-[10/7] w-full"
        />
      }
      actions={<FavoriteButton itemType="material" itemId={id} itemName={material.name} variant="outline" />}
      footer={
        !material.archived && (
          <Footer>
            <AskButton itemId={id} />
            <Button
              label={t('materials.useInEstimate')}
              onPress={() => router.navigate(`/estimates/new?materialIds=${id}`)}
              className="flex-1"
            />
          </Footer>
        )
      }
    >
      <RefusalNotice resource="favorites" recordKey={id} />
      <MaterialSummary material={material} />
      <Text tone="secondary">{material.description}</Text>
      <MaterialFacts material={material} />
      <Text variant="caption" tone="muted">
        {t('materials.indicative')}
      </Text>
    </HeroScreen>
  );
}
