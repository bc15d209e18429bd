import { View } from 'react-native';

import { avatarColors } from '@/config/theme';

import { Text } from './Text';

export function Avatar({ name }: { name: string }) {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0]?.toUpperCase())
    .join('');
  const characterCodeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);

  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center rounded-field"
      style={{ backgroundColor: avatarColors[characterCodeSum % avatarColors.length] }}
    >
      <Text variant="label" tone="inverse">
        {initials}
      </Text>
    </View>
  );
}
