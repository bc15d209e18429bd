import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '@/utils/mediaUrl';

import { Icon } from './Icon';

const ROOM_CROP_POSITION = { top: '65%', left: '50%' };

interface PictureProps {
  /** A bundled picture, a media URL from the API, or null when the record has no image. */
  source: number | string | null | undefined;
  /** A cached thumbnail, shown while `source` loads and when it cannot load. */
  placeholderUrl?: string | null;
  /** `cutout` shows the whole image; `room` crops it around the furniture. */
  fit?: 'cover' | 'cutout' | 'room';
  headers?: Record<string, string>;
  cachePolicy?: ImageProps['cachePolicy'];
  /** Omit for a decorative picture. */
  label?: string;
  /** Size and corner radius. */
  className?: string;
  /** Overlay content. */
  children?: ReactNode;
}

export function Picture({
  source,
  placeholderUrl,
  fit = 'cover',
  headers,
  cachePolicy = 'memory-disk',
  label,
  className,
  children,
}: PictureProps) {
  const [failedSource, setFailedSource] = useState<PictureProps['source']>(null);
  const visibleSource = source === failedSource ? placeholderUrl : source;
  const contentFit = fit === 'cutout' ? 'contain' : 'cover';

  return (
    <View className={clsx('overflow-hidden bg-fill', className)}>
      {visibleSource ? (
        <Image
          source={
            typeof visibleSource === 'string'
              ? { uri: resolveMediaUrl(visibleSource), headers }
              : visibleSource
          }
          placeholder={placeholderUrl ? resolveMediaUrl(placeholderUrl) : undefined}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          contentPosition={fit === 'room' ? ROOM_CROP_POSITION : 'center'}
          cachePolicy={cachePolicy}
          recyclingKey={String(visibleSource)}
          accessibilityLabel={label ?? ''}
          accessible={label !== undefined}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View className="absolute inset-0 items-center justify-center">
          <Icon name="image-outline" size={24} color="muted" />
        </View>
      )}
      {children}
    </View>
  );
}
