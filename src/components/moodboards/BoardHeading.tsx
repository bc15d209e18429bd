import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useBoardCaption } from '@/hooks/useMoodboards';
import type { MoodboardDraft } from '@/types/api';

interface BoardHeadingProps {
  board: MoodboardDraft;
  name: string;
  variant: 'display' | 'headline';
}

export function BoardHeading({ board, name, variant }: BoardHeadingProps) {
  const boardCaption = useBoardCaption(board, name);
  return (
    <View className="gap-0.5">
      <Text variant="overline" tone="muted">
        {boardCaption}
      </Text>
      <Text role="heading" variant={variant}>
        {name}
      </Text>
    </View>
  );
}
