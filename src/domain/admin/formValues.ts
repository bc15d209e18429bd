/** Each form's initial values: the entry's, or those of a new entry. Numbers and lists of terms are text. */
import { formatPhoneNumber } from '@/domain/phoneNumber';
import type { AdminVendor, City, Material, Plant, Style, Template } from '@/types/api';

import { formatTerms } from './parsing';

function formatInput(value: number | null | undefined): string {
  return String(value ?? '');
}

function getCatalogItemValues(item?: Material | Plant | Style) {
  return {
    name: item?.name ?? '',
    description: item?.description ?? '',
    imageUrl: item?.imageUrl ?? null,
    archived: item?.archived ?? false,
  };
}

export function getMaterialValues(material?: Material) {
  return {
    ...getCatalogItemValues(material),
    aliases: formatTerms(material?.aliases),
    category: material?.category ?? null,
    unit: material?.unit ?? 'sqft',
    priceMinInr: formatInput(material?.priceMinInr),
    priceMaxInr: formatInput(material?.priceMaxInr),
    // The implied coverage of a sqft must not carry over when the unit changes.
    coveragePerUnitSqft: material?.unit === 'sqft' ? '' : formatInput(material?.coveragePerUnitSqft),
    installedMinInrPerSqft: formatInput(material?.installedMinInrPerSqft),
    installedMaxInrPerSqft: formatInput(material?.installedMaxInrPerSqft),
    carbonScore: material?.carbonScore ?? null,
    carbonKgPerUnit: formatInput(material?.carbonKgPerUnit),
    vocLevel: material?.vocLevel ?? null,
    climates: material?.climates ?? [],
    surfaces: material?.surfaces ?? [],
    wetAreaSafe: material?.wetAreaSafe ?? false,
    conventional: material?.conventional ?? false,
  };
}

export function getPlantValues(plant?: Plant) {
  return {
    ...getCatalogItemValues(plant),
    botanicalName: plant?.botanicalName ?? '',
    aliases: formatTerms(plant?.aliases),
    light: plant?.light ?? null,
    care: plant?.care ?? null,
    waterEveryDays: formatInput(plant?.waterEveryDays),
    sizeCm: formatInput(plant?.sizeCm),
    petSafe: plant?.petSafe ?? false,
    pollutants: formatTerms(plant?.pollutants),
  };
}

export function getStyleValues(style?: Style) {
  return { ...getCatalogItemValues(style), palette: style?.palette ?? [''] };
}

export function getTemplateValues(template?: Template) {
  return {
    styleId: template?.styleId ?? null,
    roomType: template?.roomType ?? null,
    materialIds: template?.materialIds ?? [],
    plantIds: template?.plantIds ?? [],
    imageUrl: template?.imageUrl ?? null,
    archived: template?.archived ?? false,
  };
}

export function getVendorValues(vendor?: AdminVendor) {
  return {
    name: vendor?.name ?? '',
    city: vendor?.city ?? null,
    categories: vendor?.categories ?? [],
    phoneNumber: vendor ? formatPhoneNumber(vendor.phoneNumber) : '',
    rating: vendor?.rating ? formatInput(vendor.rating) : '',
    imageUrl: vendor?.imageUrl ?? null,
    active: vendor?.active ?? true,
  };
}

export function getCityValues(city?: City) {
  return {
    name: city?.name ?? '',
    state: city?.state ?? '',
    aliases: formatTerms(city?.aliases),
    climateZone: city?.climateZone ?? null,
  };
}
