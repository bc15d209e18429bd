import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { MAX_AIR_KIT_COUNT } from '@/domain/airKits';

/** At MAX_AIR_KIT_COUNT, a notice of the limit replaces the button. */
export function CreateAirKitButton({ kitCount, onPress }: { kitCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  return kitCount < MAX_AIR_KIT_COUNT ? (
    <Button variant="secondary" icon="add" label={t('airKits.create')} onPress={onPress} />
  ) : (
    <Notice tone="amber" message={t('airKits.kitLimit', { maxCount: MAX_AIR_KIT_COUNT })} />
  );
}
