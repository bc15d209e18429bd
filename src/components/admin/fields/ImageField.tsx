import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { pickPhoto } from '@/services/photos';

import { FieldAnchor } from './FieldAnchor';
import { type FieldBinding, useField } from './useField';

interface ImageFieldProps extends Pick<ComponentProps<typeof Picture>, 'fit'> {
  /** Shown while there is no image. */
  hint: string;
  /** The saved entry, whose cached thumbnail shows while its image loads. */
  entry: { imageUrl: string | null; thumbnailUrl: string | null } | undefined;
}

/** The value is a media URL, or the local URI of a chosen image that the form's save uploads. */
export function ImageField<Values extends FieldValues, Write>({
  fit,
  hint,
  entry,
  ...binding
}: ImageFieldProps & FieldBinding<Values, Write, string | null>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Values, Write, string | null>(binding);
  const picking = useMutation({
    mutationFn: () => pickPhoto('catalog'),
    onSuccess: (uri) => uri && onChange(uri),
  });
  const errorMessage = picking.isError ? t('admin.image.unreadable') : error;

  const pickButton = (
    <Button
      variant="secondary"
      size="small"
      icon="image-outline"
      label={t(value ? 'admin.image.change' : 'admin.image.add')}
      busy={picking.isPending}
      onPress={() => picking.mutate()}
    />
  );

  return (
    <FieldAnchor name={binding.name}>
      <View className="gap-1.5">
        {value ? (
          <View className="h-40 overflow-hidden rounded-card bg-fill">
            <Picture
              source={value}
              placeholderUrl={value === entry?.imageUrl ? entry.thumbnailUrl : null}
              fit={fit}
              label={t('admin.image.label')}
              className={fit === 'cutout' ? 'my-2 w-[45%] flex-1' : 'flex-1'}
            />
            <View className="absolute right-2 top-2">
              <IconButton
                icon="trash-outline"
                label={t('admin.image.remove')}
                onPress={() => onChange(null)}
              />
            </View>
            <View className="absolute bottom-2 right-2">{pickButton}</View>
          </View>
        ) : (
          <View className="min-h-40 items-center justify-center gap-2.5 rounded-card border border-dashed border-ink/25 bg-card px-6 py-4">
            {pickButton}
            <Text variant="caption" tone="muted" className="text-center">
              {hint}
            </Text>
          </View>
        )}
        {errorMessage ? <FieldError message={errorMessage} /> : null}
      </View>
    </FieldAnchor>
  );
}
