import type { TFunction } from 'i18next';

import { sumQuantities } from '@/domain/airKits';
import type { AirKit } from '@/types/api';

/** `Bedroom · 6 plants`. */
export function describeAirKit(t: TFunction, { room, items }: AirKit): string {
  const count = sumQuantities(items);
  return `${t(`enums.roomName.${room}`)} · ${count > 0 ? t('plants.count', { count }) : t('airKits.noPlants')}`;
}
