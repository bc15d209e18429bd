import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { NoResults } from '@/components/ui/NoResults';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { type EntrySummary, searchSummaries } from '@/domain/admin/summaries';
import { playSelectionHaptic } from '@/services/haptics';

import { EntryList } from '../list/EntryList';

export type ItemSection = 'materials' | 'plants';

interface ItemSearchProps {
  section: ItemSection;
  candidates: EntrySummary[];
  checkedIds: readonly string[];
  onToggle: (id: string) => void;
}

export function ItemPickerSheet({ onClose, ...props }: ItemSearchProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`admin.template.choose.${props.section}`)}
      height="full"
      onClose={onClose}
      footer={
        <Button label={t('admin.template.done', { itemCount: props.checkedIds.length })} onPress={onClose} />
      }
    >
      <ItemSearch {...props} />
    </Sheet>
  );
}

function ItemSearch({ section, candidates, checkedIds, onToggle }: ItemSearchProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchSummaries(candidates, searchText);
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t(`admin.sections.${section}.search`)}
        className="mx-5 mb-1.5"
      />
      {matches.length === 0 ? (
        <NoResults onClear={() => setSearchText('')} />
      ) : (
        <EntryList
          section={section}
          summaries={matches}
          checkedIds={checkedIds}
          onPress={(id) => {
            playSelectionHaptic();
            onToggle(id);
          }}
        />
      )}
    </>
  );
}
