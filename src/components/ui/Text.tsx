import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/config/theme';
import { useLanguage } from '@/hooks/useLanguage';

const VARIANTS = {
  display: { en: 'text-display', hi: 'text-display-devanagari', weight: 'semibold' },
  headline: { en: 'text-headline', hi: 'text-headline-devanagari', weight: 'semibold' },
  title: { en: 'text-title', hi: 'text-title-devanagari', weight: 'semibold' },
  label: { en: 'text-label', hi: 'text-label-devanagari', weight: 'semibold' },
  body: { en: 'text-body', hi: 'text-body-devanagari', weight: 'regular' },
  caption: { en: 'text-caption', hi: 'text-caption-devanagari', weight: 'regular' },
  micro: { en: 'text-micro', hi: 'text-micro-devanagari', weight: 'regular' },
  overline: { en: 'text-overline uppercase', hi: 'text-overline-devanagari', weight: 'semibold' },
} as const;

// Inter has no Devanagari glyphs, so Hindi uses the system font.
export const FONT_CLASSES = {
  regular: { en: 'font-inter', hi: 'font-normal' },
  medium: { en: 'font-inter-medium', hi: 'font-medium' },
  semibold: { en: 'font-inter-semibold', hi: 'font-semibold' },
} as const;

const TONE_CLASSES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  muted: 'text-muted',
  inverse: 'text-inverse',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'green-ink': 'text-green-ink',
  'amber-ink': 'text-amber-ink',
  'red-ink': 'text-red-ink',
  'blue-ink': 'text-blue-ink',
} as const;

export type TextTone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof FONT_CLASSES;
  tone?: TextTone;
}

export function Text({ variant = 'body', weight, tone = 'ink', className, ...props }: TextProps) {
  const language = useLanguage();
  const fontClass = FONT_CLASSES[weight ?? VARIANTS[variant].weight][language];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANTS[variant][language], fontClass, TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
