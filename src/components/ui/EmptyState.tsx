import type { ComponentProps } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';

const MAX_PICTURE_SIZE = 190;
const PICTURE_SHARE_OF_WINDOW = 0.225;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** A bundled picture, shown in an arch. Without one, `icon` is shown. */
  picture?: number;
  pictureFit?: ComponentProps<typeof Picture>['fit'];
  icon?: IconName;
  action?: Pick<
    ComponentProps<typeof Button>,
    'label' | 'icon' | 'onPress' | 'busy' | 'variant' | 'disabled'
  >;
}

/** Fills its parent. Render it instead of a list, not inside one. */
export function EmptyState({
  title,
  message,
  picture,
  pictureFit,
  icon = 'leaf-outline',
  action,
}: EmptyStateProps) {
  const bottomInset = useBottomInset();
  const pictureSize = Math.min(MAX_PICTURE_SIZE, useWindowDimensions().height * PICTURE_SHARE_OF_WINDOW);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View
        className="grow items-center justify-center px-8 pt-4"
        style={{ paddingBottom: bottomInset + 40 }}
      >
        {picture ? (
          <View
            className="overflow-hidden rounded-b-card bg-fill"
            style={{
              width: pictureSize,
              height: pictureSize,
              borderTopLeftRadius: pictureSize / 2,
              borderTopRightRadius: pictureSize / 2,
            }}
          >
            <Picture
              source={picture}
              fit={pictureFit}
              className={pictureFit === 'cutout' ? 'mb-3 mt-6 flex-1' : 'flex-1'}
            />
          </View>
        ) : (
          <View className="h-[104px] w-24 items-center justify-center rounded-b-card rounded-t-[48px] bg-tint pt-2">
            <Icon name={icon} size={38} color="primary" />
          </View>
        )}
        <Text role="heading" variant="headline" className="mt-5 text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" className="mt-2 text-center">
            {message}
          </Text>
        ) : null}
        {action && <Button {...action} className="mt-5 min-w-40" />}
      </View>
    </ScrollView>
  );
}
