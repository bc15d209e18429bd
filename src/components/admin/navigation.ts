import { router } from 'expo-router';

import type { Section } from '@/domain/admin/sections';

export function openEntryForm(section: Section, id: string): void {
  router.navigate({ pathname: `/admin/${section}/[id]`, params: { id } });
}
