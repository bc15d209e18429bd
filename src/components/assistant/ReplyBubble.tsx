import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ChatMessage } from '@/domain/chat';
import { parseReply } from '@/domain/replyMarkup';
import { useCatalogItems } from '@/hooks/useCatalogItems';

import { ItemChip } from './ItemChip';

export const REPLY_BUBBLE_CLASSES = 'self-start rounded-card rounded-bl-md border border-line bg-card px-4';

export const ReplyBubble = memo(function ReplyBubble({ message }: { message: ChatMessage }) {
  const items = useCatalogItems(message.itemRefs);
  return (
    <View className="gap-1.5">
      <View accessible className={`${REPLY_BUBBLE_CLASSES} max-w-[86%] gap-1.5 py-3`}>
        {parseReply(message.text).map(({ isBullet, spans }, blockIndex) => (
          <View key={blockIndex} className="flex-row gap-2">
            {isBullet && <Text aria-hidden>•</Text>}
            <Text selectable className="shrink">
              {spans.map(({ text, isBold }, spanIndex) => (
                <Text key={spanIndex} weight={isBold ? 'semibold' : 'regular'}>
                  {text}
                </Text>
              ))}
            </Text>
          </View>
        ))}
      </View>
      {items.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          {items.map((item) => (
            <ItemChip key={item.id} item={item} />
          ))}
        </View>
      )}
    </View>
  );
});
