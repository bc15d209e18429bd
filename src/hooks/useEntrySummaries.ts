import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Section } from '@/domain/admin/sections';
import {
  type EntrySummary,
  summarizeCity,
  summarizeMaterial,
  summarizePlant,
  summarizeStyle,
  summarizeTemplate,
  summarizeVendor,
} from '@/domain/admin/summaries';
import { indexById } from '@/domain/indexById';

import { useAdminVendors, useTemplates } from './useAdmin';
import { useCities, useMaterials, usePlants, useStyles } from './useCatalog';

interface SummarizedList {
  query: UseQueryResult;
  /** Undefined until `query` has data. */
  summaries: EntrySummary[] | undefined;
}

function summarizeList<Item>(
  query: UseQueryResult<Item[]>,
  summarize: (item: Item) => EntrySummary,
): SummarizedList {
  return { query, summaries: query.data?.map(summarize) };
}

/** Subscribes to every section's list, so that switching sections does not wait for the network. */
export function useEntrySummaries(section: Section): SummarizedList {
  const { t } = useTranslation();
  const materials = useMaterials();
  const plants = usePlants();
  const vendors = useAdminVendors();
  const styles = useStyles();
  const templates = useTemplates();
  const cities = useCities();

  switch (section) {
    case 'materials':
      return summarizeList(materials, (material) => summarizeMaterial(t, material));
    case 'plants':
      return summarizeList(plants, summarizePlant);
    case 'vendors':
      return summarizeList(vendors, (vendor) => summarizeVendor(t, vendor));
    case 'styles':
      return summarizeList(styles, summarizeStyle);
    case 'templates':
      return summarizeList(templates, (template) =>
        summarizeTemplate(t, template, indexById(styles.data).get(template.styleId)),
      );
    case 'cities':
      return summarizeList(cities, (city) => summarizeCity(t, city));
  }
}
