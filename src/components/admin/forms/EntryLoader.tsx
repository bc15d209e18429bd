import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { type Entry, NEW_ENTRY_ID, type Section } from '@/domain/admin/sections';

interface EntryLoaderProps<S extends Section> {
  section: S;
  listQuery: UseQueryResult<Entry<S>[]>;
  Form: ComponentType<{ entry: Entry<S> | undefined }>;
}

/** Renders `Form` for the entry that the route's `id` names, or for a new one. */
export function EntryLoader<S extends Section>({ section, listQuery, Form }: EntryLoaderProps<S>) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = listQuery.data?.find((candidate) => candidate.id === id);
  if (!entry && id !== NEW_ENTRY_ID) {
    return <MissingRecordScreen query={listQuery} title={t(`admin.sections.${section}.edit`)} />;
  }
  return <Form key={id} entry={entry} />;
}
