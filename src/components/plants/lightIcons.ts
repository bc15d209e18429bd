import type { IconName } from '@/components/ui/Icon';
import type { PlantLight } from '@/types/api';

export const LIGHT_ICONS: Record<PlantLight, IconName> = {
  low: 'moon-outline',
  medium: 'cloud-outline',
  bright_indirect: 'partly-sunny-outline',
  direct_sun: 'sunny-outline',
};
