import type {
  AdminVendor,
  City,
  CityWrite,
  Material,
  MaterialWrite,
  Plant,
  PlantWrite,
  Style,
  StyleWrite,
  Template,
  TemplateWrite,
  VendorWrite,
} from '@/types/api';

interface SectionTypes {
  materials: { entry: Material; write: MaterialWrite };
  plants: { entry: Plant; write: PlantWrite };
  vendors: { entry: AdminVendor; write: VendorWrite };
  styles: { entry: Style; write: StyleWrite };
  templates: { entry: Template; write: TemplateWrite };
  cities: { entry: City; write: CityWrite };
}

/** A kind of record that a curator maintains. An entry is one such record. */
export type Section = keyof SectionTypes;
export type Entry<S extends Section = Section> = SectionTypes[S]['entry'];
export type EntryWrite<S extends Section = Section> = SectionTypes[S]['write'];

export const SECTIONS: readonly Section[] = [
  'materials',
  'plants',
  'vendors',
  'styles',
  'templates',
  'cities',
];

/** The `id` route parameter of a form that creates an entry. */
export const NEW_ENTRY_ID = 'new';

export function isArchivable(section: Section): boolean {
  return section !== 'cities';
}

/** A vendor has `active` where the catalog's entries have `archived`. */
export function isArchived(entry: Entry): boolean {
  return 'active' in entry ? !entry.active : 'archived' in entry && entry.archived;
}

export function setArchived<Write extends EntryWrite>(write: Write, archived: boolean): Write {
  return 'active' in write ? { ...write, active: !archived } : { ...write, archived };
}
