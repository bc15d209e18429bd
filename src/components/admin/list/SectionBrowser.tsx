import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isArchivable, NEW_ENTRY_ID, type Section } from '@/domain/admin/sections';
import { searchSummaries } from '@/domain/admin/summaries';
import { useEntrySummaries } from '@/hooks/useEntrySummaries';

import { openEntryForm } from '../navigation';
import { SECTION_ICONS } from './EntryLabel';
import { EntryList } from './EntryList';
import { EntryListSkeleton } from './EntryListSkeleton';

const STATUSES = ['listed', 'archived'] as const;

type Status = (typeof STATUSES)[number];

/** One section's search field, status filter and list. The filter's counts follow the search. */
export function SectionBrowser({ section }: { section: Section }) {
  const { t } = useTranslation();
  const { query, summaries } = useEntrySummaries(section);
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<Status>('listed');
  const openEntry = useCallback((id: string) => openEntryForm(section, id), [section]);

  if (!summaries) return <QueryFallback query={query} skeleton={<EntryListSkeleton />} />;

  const matches = searchSummaries(summaries, searchText);
  const matchesByStatus = {
    listed: matches.filter((summary) => !summary.archived),
    archived: matches.filter((summary) => summary.archived),
  };

  function renderResults() {
    if (matchesByStatus[status].length > 0) {
      return (
        <EntryList
          key={status}
          section={section}
          summaries={matchesByStatus[status]}
          onPress={openEntry}
          onRefresh={query.refetch}
        />
      );
    }
    if (searchText.trim() !== '') return <NoResults onClear={() => setSearchText('')} />;
    return <EmptySection section={section} status={status} />;
  }

  return (
    <>
      <View className="gap-2.5 px-5 pb-1.5 pt-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t(`admin.sections.${section}.search`)}
        />
        {isArchivable(section) && (
          <SegmentedControl
            label={t('admin.list.status')}
            options={STATUSES.map((value) => ({
              value,
              label: t(`admin.list.${value}`, { entryCount: matchesByStatus[value].length }),
            }))}
            value={status}
            onChange={setStatus}
          />
        )}
      </View>
      {renderResults()}
    </>
  );
}

function EmptySection({ section, status }: { section: Section; status: Status }) {
  const { t } = useTranslation();
  return status === 'archived' ? (
    <EmptyState
      icon="archive-outline"
      title={t('admin.list.noArchived')}
      message={t('admin.list.noArchivedMessage')}
    />
  ) : (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`admin.sections.${section}.empty`)}
      message={t('admin.list.emptyMessage')}
      action={{
        label: t(`admin.sections.${section}.add`),
        icon: 'add',
        onPress: () => openEntryForm(section, NEW_ENTRY_ID),
      }}
    />
  );
}
