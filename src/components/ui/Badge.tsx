import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';

import { gradients } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TEXT_TONES = {
  green: 'green-ink',
  amber: 'amber-ink',
  red: 'red-ink',
  blue: 'blue-ink',
  neutral: 'secondary',
  white: 'secondary',
} as const;

const FILL_CLASSES = { blue: 'bg-blue-fill', neutral: 'bg-fill', white: 'bg-card' } as const;

export type BadgeTone = keyof typeof TEXT_TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

const BADGE_CLASSES =
  'min-h-6 max-w-full flex-row items-center gap-1 overflow-hidden rounded-full px-2.5 py-0.5';
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** Place badges in a `flex-row` parent, so that each is as wide as its label. */
export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={12} color={TEXT_TONES[tone]} />}
      <Text variant="micro" weight="semibold" tone={TEXT_TONES[tone]} className="shrink">
        {label}
      </Text>
    </>
  );
  if (tone === 'green' || tone === 'amber' || tone === 'red') {
    return (
      <LinearGradient
        colors={gradients[tone]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        className={BADGE_CLASSES}
      >
        {content}
      </LinearGradient>
    );
  }
  return <View className={clsx(BADGE_CLASSES, FILL_CLASSES[tone])}>{content}</View>;
});
