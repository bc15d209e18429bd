import { LinearGradient } from 'expo-linear-gradient';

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

export type BadgeTone = keyof typeof TEXT_TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

/** Place badges in a `flex-row` parent, so that each is as wide as its label. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <LinearGradient
      colors={gradients[tone]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      className="min-h-6 max-w-full flex-row items-center gap-1 overflow-hidden rounded-full px-2.5 py-0.5"
    >
      {icon && <Icon name={icon} size={12} color={TEXT_TONES[tone]} />}
      <Text variant="micro" weight="semibold" tone={TEXT_TONES[tone]} className="shrink">
        {label}
      </Text>
    </LinearGradient>
  );
}
