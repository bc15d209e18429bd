import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChips } from '@/components/catalog/CategoryChips';
import { FilterButton } from '@/components/catalog/FilterButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { MaterialFilterSheet } from '@/components/materials/MaterialFilterSheet';
import { MaterialList } from '@/components/materials/MaterialList';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { pictures } from '@/config/pictures';
import { filterMaterials, NO_MATERIAL_FILTERS } from '@/domain/materials';
import { useMaterials } from '@/hooks/useCatalog';
import { useMaterialSearch } from '@/hooks/useMaterialSearch';
import type { MaterialCategory } from '@/types/api';

export default function MaterialsScreen() {
  const { t } = useTranslation();
  const materialsQuery = useMaterials();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_MATERIAL_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const searchResults = useMaterialSearch(searchText);
  const materials = useMemo(() => filterMaterials(searchResults ?? [], filters), [searchResults, filters]);
  const activeFilterCount =
    filters.carbonScores.length + filters.vocLevels.length + filters.priceBands.length;
  const selectCategory = useCallback(
    (category: MaterialCategory | null) => setFilters((current) => ({ ...current, category })),
    [],
  );

  function clearFilters() {
    setSearchText('');
    setFilters(NO_MATERIAL_FILTERS);
  }

  function renderResults() {
    if (!materialsQuery.data) return <QueryFallback query={materialsQuery} />;
    if (materialsQuery.data.length === 0) {
      return (
        <EmptyState
          picture={pictures.materials}
          title={t('materials.empty.title')}
          message={t('materials.empty.message')}
        />
      );
    }
    if (materials.length === 0) return <NoResults onClear={clearFilters} />;
    return <MaterialList materials={materials} queryKey={JSON.stringify([searchText, filters])} />;
  }

  return (
    <Screen
      header={
        <TopBar
          title={t('materials.title')}
          actions={
            <FilterButton activeCount={activeFilterCount} onPress={() => setIsFilterSheetOpen(true)} />
          }
        />
      }
    >
      <View className="gap-2 pb-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('materials.search')}
          className="mx-5"
        />
        <CategoryChips value={filters.category} onChange={selectCategory} />
      </View>
      {renderResults()}
      {isFilterSheetOpen && (
        <MaterialFilterSheet
          filters={filters}
          resultCount={materials.length}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
