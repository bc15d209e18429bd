import type { Material, MaterialCategory, Vendor } from '@/types/api';

import { MATERIAL_CATEGORIES } from './enums';

export const SAMPLE_MATERIAL_COUNT = 3;

/** The distinct categories of an estimate's lines, in display order. */
export function getLineCategories(lines: readonly { category: MaterialCategory }[]): MaterialCategory[] {
  return MATERIAL_CATEGORIES.filter((category) => lines.some((line) => line.category === category));
}

/** The lines of an estimate that are in one of the vendor's categories. */
export function filterVendorLines<Line extends { category: MaterialCategory }>(
  vendor: Pick<Vendor, 'categories'>,
  lines: readonly Line[],
): Line[] {
  return lines.filter((line) => vendor.categories.includes(line.category));
}

export function hasAnyCategory(vendor: Vendor, categories: readonly MaterialCategory[]): boolean {
  return categories.some((category) => vendor.categories.includes(category));
}

/**
 * The materials that stand in for a vendor's image, taken from its categories in turn. The vendor's name sets the
 * starting index, so that vendors of one category look different.
 */
export function selectSampleMaterials(
  vendor: Pick<Vendor, 'name' | 'categories'>,
  materials: readonly Material[],
): Material[] {
  const startIndex = [...vendor.name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const candidatesByCategory = vendor.categories.map((category) =>
    materials.filter(
      (material) =>
        material.category === category && material.imageUrl && !material.archived && !material.conventional,
    ),
  );
  const samples = Array.from({ length: SAMPLE_MATERIAL_COUNT }, (_, offset) =>
    candidatesByCategory.flatMap((candidates) => candidates[(startIndex + offset) % candidates.length] ?? []),
  );
  return [...new Set(samples.flat())].slice(0, SAMPLE_MATERIAL_COUNT);
}
