import type { TFunction } from 'i18next';

import { createSearchMatcher } from '@/domain/search';
import type { AdminVendor, City, Material, Plant, Style, Template } from '@/types/api';
import { formatPriceRange } from '@/utils/formatNumber';

import { type Entry, isArchived } from './sections';

/** What a row shows of an entry, whatever its section. */
export interface EntrySummary {
  id: string;
  title: string;
  caption: string;
  thumbnailUrl: string | null;
  archived: boolean;
  /** Searched in addition to the title and caption. */
  keywords: readonly string[];
}

function summarizeEntry(
  entry: Entry,
  title: string,
  captionParts: string[],
  keywords: readonly string[] = [],
): EntrySummary {
  return {
    id: entry.id,
    title,
    caption: captionParts.join(' · '),
    thumbnailUrl: 'thumbnailUrl' in entry ? entry.thumbnailUrl : null,
    archived: isArchived(entry),
    keywords,
  };
}

export function summarizeMaterial(t: TFunction, material: Material): EntrySummary {
  const price = `${formatPriceRange(material.priceMinInr, material.priceMaxInr)} / ${t(`enums.unit.${material.unit}`)}`;
  return summarizeEntry(
    material,
    material.name,
    [t(`enums.category.${material.category}`), price],
    [material.category, ...material.aliases],
  );
}

export function summarizePlant(plant: Plant): EntrySummary {
  return summarizeEntry(plant, plant.name, [plant.botanicalName], plant.aliases);
}

export function summarizeVendor(t: TFunction, vendor: AdminVendor): EntrySummary {
  return summarizeEntry(
    vendor,
    vendor.name,
    [vendor.city, t(vendor.ownerUserId ? 'admin.list.linked' : 'admin.list.notLinked')],
    [vendor.phoneNumber, ...vendor.categories.map((category) => t(`enums.category.${category}`))],
  );
}

export function summarizeStyle(style: Style): EntrySummary {
  return summarizeEntry(style, style.name, [style.description]);
}

export function summarizeTemplate(t: TFunction, template: Template, style: Style | undefined): EntrySummary {
  const title = [style?.name, t(`enums.roomName.${template.roomType}`)].filter(Boolean).join(' · ');
  const summary = summarizeEntry(template, title, [
    t('admin.list.materialCount', { count: template.materialIds.length }),
    t('admin.list.plantCount', { count: template.plantIds.length }),
  ]);
  return { ...summary, thumbnailUrl: template.thumbnailUrl ?? style?.thumbnailUrl ?? null };
}

export function summarizeCity(t: TFunction, city: City): EntrySummary {
  return summarizeEntry(
    city,
    city.name,
    [city.state, t(`enums.climateZone.${city.climateZone}`)],
    city.aliases,
  );
}

/** The summaries that match `searchText`, in alphabetical order. */
export function searchSummaries(summaries: readonly EntrySummary[], searchText: string): EntrySummary[] {
  const matchesSearch = createSearchMatcher(searchText);
  return summaries
    .filter(({ title, caption, keywords }) => matchesSearch([title, caption, ...keywords]))
    .sort((first, second) => (first.title.toLowerCase() < second.title.toLowerCase() ? -1 : 1));
}
