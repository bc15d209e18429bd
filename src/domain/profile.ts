import type { TFunction } from 'i18next';
import { boolean, object, type ObjectSchema, string } from 'yup';

import type { ProfileUpdate, User } from '@/types/api';

import { BUDGET_BANDS, CLIMATE_ZONES } from './enums';
import { createTextSchema } from './textSchema';

export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The user's onboarding answers, or null until onboarding is complete. */
export function getProfile({
  displayName,
  city,
  climateZone,
  budgetBand,
  hasPets,
}: User): ProfileUpdate | null {
  return displayName && city && climateZone && budgetBand
    ? { displayName, city, climateZone, budgetBand, hasPets }
    : null;
}

/** The first word that is not an initial or a title such as `Dr.`, or else the whole name. */
export function getGreetingName(displayName: string): string {
  return displayName.split(/\s+/).find((word) => word.length > 1 && !word.endsWith('.')) ?? displayName;
}

export function createProfileSchema(t: TFunction): ObjectSchema<ProfileUpdate> {
  return object({
    displayName: createTextSchema(t, { maxLength: MAX_DISPLAY_NAME_LENGTH }),
    city: string().required(t('common.city.choose')),
    climateZone: string().oneOf(CLIMATE_ZONES).required(t('profile.chooseClimate')),
    budgetBand: string().oneOf(BUDGET_BANDS).required(),
    hasPets: boolean().required(),
  });
}
