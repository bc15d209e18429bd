import { Image } from 'expo-image';
import { View } from 'react-native';

import { decomposeSkew, transformPoint } from '@/domain/affine';
import { calculateTileOrigins, type Plane } from '@/domain/roomGeometry';
import { resolveMediaUrl } from '@/utils/mediaUrl';

// Tiles overlap by this many points, which hides the seams that antialiasing leaves.
const TILE_OVERLAP = 1;

interface TexturedPlaneProps {
  plane: Plane;
  textureUrl: string | null | undefined;
  tileSize: number;
  /** Shown without a texture, and while it loads. */
  color: string;
}

/**
 * The tiles are expo-image views, because only those read the disk cache that holds the thumbnails offline.
 * Android discards the skew of a view's transform, so two nested views compose it from rotations and a scale.
 */
export function TexturedPlane({ plane, textureUrl, tileSize, color }: TexturedPlaneProps) {
  const { width, height, matrix } = plane;
  const center = transformPoint(matrix, { x: width / 2, y: height / 2 });
  const { outerRadians, scaleX, scaleY, innerRadians } = decomposeSkew(matrix);
  const imageSize = tileSize + TILE_OVERLAP;

  return (
    <View
      style={{
        position: 'absolute',
        left: center.x - width / 2,
        top: center.y - height / 2,
        transform: [{ rotate: `${outerRadians}rad` }, { scaleX }, { scaleY }],
      }}
    >
      <View
        style={{
          width,
          height,
          overflow: 'hidden',
          backgroundColor: color,
          transform: [{ rotate: `${innerRadians}rad` }],
        }}
      >
        {textureUrl
          ? calculateTileOrigins(plane, tileSize).map(({ x, y }, index) => (
              <Image
                key={index}
                source={resolveMediaUrl(textureUrl)}
                recyclingKey={textureUrl}
                cachePolicy="memory-disk"
                // All tiles then share one decoded bitmap.
                allowDownscaling={false}
                alt=""
                style={{ position: 'absolute', left: x, top: y, width: imageSize, height: imageSize }}
              />
            ))
          : null}
      </View>
    </View>
  );
}
