import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getSurfaceLines } from '@/domain/moodboard';
import { useAirKitActions } from '@/hooks/useAirKits';
import { useBoardItems } from '@/hooks/useMoodboards';
import { playSuccessHaptic } from '@/services/haptics';
import { showFailure } from '@/services/toast';
import type { MoodboardDraft } from '@/types/api';

/** Starts an estimate or an air kit from the board's items. Archived items are left out of new work. */
export function BoardNextSteps({ board, name }: { board: MoodboardDraft; name: string }) {
  const { t } = useTranslation();
  const { createAirKit } = useAirKitActions();
  const { materials, plants } = useBoardItems(board);
  const { roomType } = board;
  const lines = getSurfaceLines(materials.filter((material) => !material.archived));
  const materialIds = lines.map((line) => line.materialId).join();
  const plantIds = plants.filter((plant) => !plant.archived).map((plant) => plant.id);

  const airKitCreation = useMutation({
    mutationFn: () => createAirKit({ name, room: roomType, plantIds }),
    onSuccess: (kitId) => {
      playSuccessHaptic();
      router.navigate(`/air-kits/${kitId}`);
    },
    onError: showFailure,
  });

  return (
    <ListGroup>
      <ListRow
        icon="calculator-outline"
        label={t('moodboards.estimate.label')}
        caption={t('moodboards.estimate.caption')}
        onPress={() =>
          router.navigate({ pathname: '/estimates/[id]', params: { id: 'new', roomType, materialIds } })
        }
      />
      {plantIds.length > 0 && (
        <ListRow
          icon="leaf-outline"
          label={t('moodboards.airKit.label')}
          caption={t('moodboards.airKit.caption')}
          onPress={() => {
            if (!airKitCreation.isPending) airKitCreation.mutate();
          }}
        />
      )}
    </ListGroup>
  );
}
