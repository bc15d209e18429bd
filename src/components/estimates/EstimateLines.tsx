import { router } from 'expo-router';
import { type Dispatch, memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { Alternative } from '@/domain/alternatives';
import { SURFACES } from '@/domain/enums';
import { createLineSnapshot, type LineSnapshot, MAX_LINE_COUNT } from '@/domain/estimate';
import type { DraftAction } from '@/domain/estimateDraft';
import type { RoomSize } from '@/domain/roomSize';
import { useMaterials } from '@/hooks/useCatalog';
import { useUser } from '@/hooks/useUser';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/services/toast';
import type { Material, RoomType, Surface } from '@/types/api';

import { AlternativesSheet } from './AlternativesSheet';
import { LineCard } from './LineCard';
import { MaterialPicker } from './MaterialPicker';

const SURFACE_ICONS: Record<Surface, IconName> = {
  floor: 'grid-outline',
  walls: 'brush-outline',
  ceiling: 'home-outline',
};

type OpenSheet =
  | { type: 'add'; surface: Surface }
  | { type: 'change' | 'menu'; line: LineSnapshot }
  | { type: 'alternatives'; line: LineSnapshot; alternatives: Alternative[] };

interface EstimateLinesProps {
  lines: readonly LineSnapshot[];
  roomType: RoomType;
  size: RoomSize | null;
  dispatch: Dispatch<DraftAction>;
}

export const EstimateLines = memo(function EstimateLines({
  lines,
  roomType,
  size,
  dispatch,
}: EstimateLinesProps) {
  const { t } = useTranslation();
  const { climateZone } = useUser();
  const { data: materials } = useMaterials();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const context = useMemo(
    () => ({ materials: materials ?? [], roomType, climateZone, lines }),
    [materials, roomType, climateZone, lines],
  );
  const isFull = lines.length >= MAX_LINE_COUNT;
  const firstBareSurface = SURFACES.find((surface) => lines.every((line) => line.surface !== surface));
  const closeSheet = () => setSheet(null);

  function swapMaterial(target: LineSnapshot, material: Material): void {
    const line = createLineSnapshot(material, target.surface);
    dispatch({ type: 'replaceLine', target, line });
    playSuccessHaptic();
    showToast(t('estimates.alternatives.swapped', { name: material.name }), {
      label: t('common.undo'),
      onPress: () => dispatch({ type: 'replaceLine', target: line, line: target }),
    });
  }

  function removeLine(line: LineSnapshot): void {
    dispatch({ type: 'removeLine', target: line });
    showToast(t('estimates.lines.removed', { name: line.materialName }), {
      label: t('common.undo'),
      onPress: () => dispatch({ type: 'addLine', line, index: lines.indexOf(line) }),
    });
  }

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('estimates.lines.title')}
        action={
          <TextButton
            icon="add"
            label={t('estimates.lines.add')}
            disabled={isFull}
            onPress={() => setSheet({ type: 'add', surface: firstBareSurface ?? 'walls' })}
            className="-my-2"
          />
        }
      />
      {isFull && <Notice message={t('estimates.lines.limit', { maxCount: MAX_LINE_COUNT })} />}
      {lines.map((line) => (
        <LineCard
          key={`${line.surface}/${line.materialId}`}
          line={line}
          size={size}
          context={context}
          onChangeMaterial={() => setSheet({ type: 'change', line })}
          onOpenMenu={() => setSheet({ type: 'menu', line })}
          onOpenAlternatives={(alternatives) => setSheet({ type: 'alternatives', line, alternatives })}
        />
      ))}
      {lines.length === 0 && (
        <ListGroup>
          {SURFACES.map((surface) => (
            <ListRow
              key={surface}
              icon={SURFACE_ICONS[surface]}
              label={t(`enums.surface.${surface}`)}
              caption={t(`estimates.lines.examples.${surface}`)}
              onPress={() => setSheet({ type: 'add', surface })}
            />
          ))}
        </ListGroup>
      )}

      {sheet?.type === 'add' && (
        <MaterialPicker
          initialSurface={sheet.surface}
          canChangeSurface
          roomType={roomType}
          lines={lines}
          onSelect={(material, surface) =>
            dispatch({ type: 'addLine', line: createLineSnapshot(material, surface) })
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'change' && (
        <MaterialPicker
          initialSurface={sheet.line.surface}
          roomType={roomType}
          lines={lines}
          onSelect={(material) => swapMaterial(sheet.line, material)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'alternatives' && (
        <AlternativesSheet
          line={sheet.line}
          alternatives={sheet.alternatives}
          onSelect={(material) => swapMaterial(sheet.line, material)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'menu' && (
        <ActionSheet
          title={sheet.line.materialName}
          subtitle={t(`enums.surface.${sheet.line.surface}`)}
          actions={[
            {
              icon: 'swap-horizontal',
              label: t('estimates.lines.change'),
              onPress: () => setSheet({ type: 'change', line: sheet.line }),
            },
            {
              icon: 'information-circle-outline',
              label: t('estimates.lines.about'),
              onPress: () => router.navigate(`/materials/${sheet.line.materialId}`),
            },
            {
              icon: 'trash-outline',
              label: t('estimates.lines.remove'),
              destructive: true,
              onPress: () => removeLine(sheet.line),
            },
          ]}
          onClose={closeSheet}
        />
      )}
    </View>
  );
});
