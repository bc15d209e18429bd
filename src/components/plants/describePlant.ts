import type { TFunction } from 'i18next';

import type { Plant } from '@/types/api';

/** `Low light · Easy`. */
export function describePlant(t: TFunction, { light, care }: Plant): string {
  return `${t(`plants.lightNeed.${light}`)} · ${t(`enums.care.${care}`)}`;
}
