import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useFavorite } from '@/hooks/useFavorites';
import { playSelectionHaptic } from '@/services/haptics';
import { showFailure } from '@/services/toast';
import type { ItemType } from '@/types/api';

interface FavoriteButtonProps {
  itemType: ItemType;
  itemId: string;
  itemName: string;
  variant?: 'plain' | 'outline';
}

export function FavoriteButton({ itemType, itemId, itemName, variant = 'plain' }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavorite(itemType, itemId);
  const restingColor = variant === 'plain' ? 'secondary' : 'ink';
  return (
    <IconButton
      variant={variant}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'danger' : restingColor}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add', { name: itemName })}
      onPress={() => {
        playSelectionHaptic();
        toggleFavorite().catch(showFailure);
      }}
    />
  );
}
