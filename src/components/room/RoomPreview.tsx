import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findByIds } from '@/domain/indexById';
import { calculatePlantPlacements, findVisibleMaterial, type SurfaceLine } from '@/domain/roomContents';
import { calculateRoomGeometry, calculateTileSize, type Viewport } from '@/domain/roomGeometry';
import type { RoomSize } from '@/domain/roomSize';
import { useMaterialsById, usePlantsById } from '@/hooks/useCatalog';
import type { Material } from '@/types/api';
import { resolveMediaUrl } from '@/utils/mediaUrl';

import { roomColors } from './roomColors';
import { RoomOverlay } from './RoomOverlay';
import { TexturedPlane } from './TexturedPlane';

const MAX_TILE_COUNT = { regular: 48, compact: 12 };
// A cut-out's pot ends slightly above the bottom of its picture.
const POT_BASE_RATIO = 0.93;

interface RoomPreviewProps extends RoomSize {
  lines: readonly SurfaceLine[];
  plantIds?: readonly string[];
  /** Covers the right wall, in place of the material of `lines`. */
  accentMaterial?: Material;
  /** For a card in a list: fewer tiles, and hidden from screen readers. */
  compact?: boolean;
  /** The size of the box that the room is fitted into. */
  className?: string;
}

/** A floor and two walls in the room's proportions, covered with the materials of `lines`. */
export function RoomPreview({
  lines,
  plantIds = [],
  accentMaterial,
  compact = false,
  className,
  ...size
}: RoomPreviewProps) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Viewport>({ width: 0, height: 0 });
  const materialsById = useMaterialsById();
  const floor = findVisibleMaterial(lines, 'floor', materialsById);
  const walls = findVisibleMaterial(lines, 'walls', materialsById);
  const label = t('moodboards.roomPreview.label', {
    floor: floor?.name ?? t('moodboards.roomPreview.noMaterial'),
    walls: walls?.name ?? t('moodboards.roomPreview.noMaterial'),
  });

  return (
    <View role="img" aria-label={label} accessible={!compact} aria-hidden={compact} className={className}>
      <View
        pointerEvents="none"
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser reports a size of zero for a screen below the top of the stack.
          if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
        }}
      >
        {viewport.height > 0 && (
          <RoomScene
            lengthM={size.lengthM}
            widthM={size.widthM}
            heightM={size.heightM}
            viewport={viewport}
            floorTextureUrl={floor?.thumbnailUrl}
            leftWallTextureUrl={walls?.thumbnailUrl}
            rightWallTextureUrl={(accentMaterial ?? walls)?.thumbnailUrl}
            plantIdList={plantIds.join()}
            maxTileCount={MAX_TILE_COUNT[compact ? 'compact' : 'regular']}
          />
        )}
      </View>
    </View>
  );
}

// Apart from `viewport`, which is state, the props are primitives: callers need not memoize their arrays.
interface RoomSceneProps extends RoomSize {
  viewport: Viewport;
  floorTextureUrl: string | null | undefined;
  leftWallTextureUrl: string | null | undefined;
  rightWallTextureUrl: string | null | undefined;
  /** Comma-separated. */
  plantIdList: string;
  maxTileCount: number;
}

const RoomScene = memo(function RoomScene({
  viewport,
  floorTextureUrl,
  leftWallTextureUrl,
  rightWallTextureUrl,
  plantIdList,
  maxTileCount,
  ...size
}: RoomSceneProps) {
  const geometry = calculateRoomGeometry(size, viewport);
  const tileSize = calculateTileSize(geometry, maxTileCount);
  const plants = calculatePlantPlacements(geometry, findByIds(usePlantsById(), plantIdList.split(',')));
  const wallProps = { tileSize, color: roomColors.bareWall };

  return (
    <>
      <TexturedPlane
        plane={geometry.floor}
        textureUrl={floorTextureUrl}
        tileSize={tileSize}
        color={roomColors.bareFloor}
      />
      <TexturedPlane plane={geometry.leftWall} textureUrl={leftWallTextureUrl} {...wallProps} />
      <TexturedPlane plane={geometry.rightWall} textureUrl={rightWallTextureUrl} {...wallProps} />
      <RoomOverlay geometry={geometry} viewport={viewport} plants={plants} />
      {plants.map(({ plant, base, size: plantSize }) => (
        <Image
          key={plant.id}
          source={plant.thumbnailUrl ? resolveMediaUrl(plant.thumbnailUrl) : null}
          cachePolicy="memory-disk"
          contentFit="contain"
          contentPosition="bottom"
          alt=""
          style={{
            position: 'absolute',
            left: base.x - plantSize / 2,
            top: base.y - plantSize * POT_BASE_RATIO,
            width: plantSize,
            height: plantSize,
          }}
        />
      ))}
    </>
  );
});
