import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE } from '@/config/theme';
import { useLanguage } from '@/hooks/useLanguage';

import { FONT_CLASSES } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  weight?: keyof typeof FONT_CLASSES;
  ref?: Ref<NativeTextInput>;
}

/** The unframed input, in the app's font. It sets no line height, which would misalign the text on iOS. */
export function TextInput({ weight = 'regular', className, ...props }: TextInputProps) {
  const language = useLanguage();
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx('min-w-0 px-0 text-[16px] text-ink', FONT_CLASSES[weight][language], className)}
      {...props}
    />
  );
}
