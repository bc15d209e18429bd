import type { IconName } from '@/components/ui/Icon';
import type { ClimateZone } from '@/types/api';

export const CLIMATE_ICONS: Record<ClimateZone, IconName> = {
  hot_dry: 'sunny-outline',
  warm_humid: 'rainy-outline',
  composite: 'partly-sunny-outline',
  temperate: 'leaf-outline',
  cold: 'snow-outline',
};
