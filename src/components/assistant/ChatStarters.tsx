import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card, PressableCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { roomPictures } from '@/config/pictures';
import { type ChatDraft, isDraftEmpty } from '@/domain/chat';
import type { CatalogItem } from '@/hooks/useCatalogItems';
import { useChatDraft } from '@/hooks/useChatStore';
import { useUser } from '@/hooks/useUser';

import { ItemPicture } from './ItemPicture';

interface ChatStartersProps {
  draftKey: string;
  focusItem: CatalogItem | undefined;
  canSend: boolean;
  onAddPhoto: () => void;
  onSend: (draft: ChatDraft) => void;
}

/** The body of a chat without messages. */
export function ChatStarters({ draftKey, focusItem, canSend, onAddPhoto, onSend }: ChatStartersProps) {
  const { t } = useTranslation();
  const starters = useStarters(focusItem);
  const [draft, updateDraft] = useChatDraft(draftKey);

  function selectStarter(question: string) {
    if (canSend && isDraftEmpty(draft)) onSend({ ...draft, text: question });
    else if (!draft.text.includes(question)) updateDraft({ text: `${draft.text} ${question}`.trim() });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-3.5 px-5 pb-5 pt-1"
    >
      {focusItem && <FocusItemCard item={focusItem} />}
      {!focusItem && draft.photoUri === null && <RoomPhotoCard onPress={onAddPhoto} />}
      <ListGroup title={t('assistant.starters.title')}>
        {starters.map(({ icon, question }) => (
          <ListRow key={question} icon={icon} label={question} onPress={() => selectStarter(question)} />
        ))}
      </ListGroup>
      <Text variant="caption" tone="muted" className="px-1 text-center">
        {t('assistant.disclaimer')}
      </Text>
    </ScrollView>
  );
}

function useStarters(focusItem: CatalogItem | undefined): { icon: IconName; question: string }[] {
  const { t } = useTranslation();
  const { climateZone, hasPets } = useUser();
  if (!focusItem) {
    return [
      {
        icon: 'partly-sunny-outline',
        question: t(`assistant.starters.climate.${climateZone ?? 'composite'}`),
      },
      {
        icon: 'leaf-outline',
        question: t(hasPets ? 'assistant.starters.pets' : 'assistant.starters.plants'),
      },
      { icon: 'layers-outline', question: t('assistant.starters.flooring') },
    ];
  }
  const { itemType, name } = focusItem;
  return [
    { icon: 'home-outline', question: t(`assistant.starters.${itemType}.fit`, { name }) },
    { icon: 'water-outline', question: t(`assistant.starters.${itemType}.care`, { name }) },
    { icon: 'color-palette-outline', question: t('assistant.starters.pairing', { name }) },
  ];
}

function RoomPhotoCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <PressableCard aria-label={t('assistant.starters.photoTitle')} onPress={onPress} className="p-[5px]">
      <Picture source={roomPictures.living} fit="room" className="aspect-[2/1] w-full rounded-[15px]" />
      <View className="flex-row items-center gap-3 p-2.5">
        <View className="flex-1 gap-0.5">
          <Text variant="title">{t('assistant.starters.photoTitle')}</Text>
          <Text variant="caption" tone="muted">
            {t('assistant.intro')}
          </Text>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-tint">
          <Icon name="camera" color="primary" />
        </View>
      </View>
    </PressableCard>
  );
}

function FocusItemCard({ item }: { item: CatalogItem }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 p-[5px] pr-3">
      <ItemPicture item={item} className="h-[88px] w-[88px] rounded-[15px]" />
      <View className="flex-1 gap-1">
        <Text variant="overline" tone="muted">
          {t('assistant.askingAbout')}
        </Text>
        <Text variant="title">{item.name}</Text>
      </View>
    </Card>
  );
}
