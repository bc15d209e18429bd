import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

/** Opens a new chat about a material or plant. */
export function AskButton({ itemId, className }: { itemId: string; className?: string }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="chatbubble-outline"
      label={t('common.ask')}
      onPress={() => router.navigate(`/assistant/new?focusItemId=${itemId}`)}
      className={className}
    />
  );
}
