import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { shareFile } from '@/services/sharing';
import { showFailure } from '@/services/toast';
import type { MoodboardDraft } from '@/types/api';

import { ShareCard } from './ShareCard';

const JPEG_QUALITY = 0.92;

interface ShareBoardSheetProps {
  board: MoodboardDraft;
  name: string;
  onClose: () => void;
}

/** Shows the picture before it is sent, so the capture happens with its images already loaded. */
export function ShareBoardSheet({ board, name, onClose }: ShareBoardSheetProps) {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const sharing = useMutation({
    mutationFn: async () => {
      const uri = await captureRef(cardRef, { format: 'jpg', quality: JPEG_QUALITY });
      await shareFile(uri, { mimeType: 'image/jpeg', title: name });
    },
    onSuccess: onClose,
    onError: showFailure,
  });

  return (
    <Sheet
      title={t('moodboards.share.title')}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('moodboards.share.confirm')}
          busy={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      }
    >
      <View className="overflow-hidden rounded-card border border-line">
        <ShareCard ref={cardRef} board={board} name={name} />
      </View>
    </Sheet>
  );
}
