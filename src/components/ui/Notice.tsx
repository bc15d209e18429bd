import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { background: 'bg-fill', text: 'secondary' },
  amber: { background: 'bg-amber-fill', text: 'amber-ink' },
  red: { background: 'bg-red-fill', text: 'red-ink' },
  blue: { background: 'bg-blue-fill', text: 'blue-ink' },
} as const;

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Notice({ message, icon = 'information-circle', tone = 'neutral', children }: NoticeProps) {
  const { background, text } = TONES[tone];
  return (
    <View className={clsx('rounded-field px-3.5', children ? 'pt-3' : 'py-3', background)}>
      <View role={tone === 'red' ? 'alert' : undefined} accessible className="flex-row gap-2.5">
        <Icon name={icon} size={18} color={text} />
        <Text variant="caption" tone={text} className="flex-1">
          {message}
        </Text>
      </View>
      {children && <View className="flex-row flex-wrap gap-x-5 pl-7">{children}</View>}
    </View>
  );
}
