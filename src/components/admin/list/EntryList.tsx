import { clsx } from 'clsx';
import { memo } from 'react';
import { Pressable } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { Icon } from '@/components/ui/Icon';
import type { Section } from '@/domain/admin/sections';
import type { EntrySummary } from '@/domain/admin/summaries';

import { EntryLabel } from './EntryLabel';

interface EntryListProps {
  section: Section;
  summaries: EntrySummary[];
  /** Makes each row a checkbox. */
  checkedIds?: readonly string[];
  onPress: (id: string) => void;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list whose rows form one card. */
export function EntryList({ section, summaries, checkedIds, onPress, onRefresh }: EntryListProps) {
  return (
    <ScreenList
      data={summaries}
      keyExtractor={(summary) => summary.id}
      ItemSeparatorComponent={null}
      onRefresh={onRefresh}
      renderItem={({ item, index }) => (
        <EntryRow
          section={section}
          summary={item}
          isFirst={index === 0}
          isLast={index === summaries.length - 1}
          checked={checkedIds?.includes(item.id)}
          onPress={onPress}
        />
      )}
    />
  );
}

interface EntryRowProps extends Pick<EntryListProps, 'section' | 'onPress'> {
  summary: EntrySummary;
  isFirst: boolean;
  isLast: boolean;
  checked: boolean | undefined;
}

const EntryRow = memo(function EntryRow({
  section,
  summary,
  isFirst,
  isLast,
  checked,
  onPress,
}: EntryRowProps) {
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={`${summary.title}, ${summary.caption}`}
      aria-checked={checked}
      onPress={() => onPress(summary.id)}
      className={clsx(
        'flex-row items-center gap-3 border-x border-b border-line bg-card px-3 py-2.5 active:bg-fill',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      <EntryLabel section={section} summary={summary} />
      {checked === undefined ? (
        <Icon name="chevron-forward" size={17} color="muted" />
      ) : (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={23}
          color={checked ? 'primary' : 'muted'}
        />
      )}
    </Pressable>
  );
});
