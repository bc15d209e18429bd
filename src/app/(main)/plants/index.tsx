import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterButton } from '@/components/catalog/FilterButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PlantFilterChips } from '@/components/plants/PlantFilterChips';
import { PlantFilterSheet } from '@/components/plants/PlantFilterSheet';
import { PlantGrid } from '@/components/plants/PlantGrid';
import { PlantGridSkeleton } from '@/components/plants/PlantGridSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { pictures } from '@/config/pictures';
import { countPlantFilters, filterPlants, NO_PLANT_FILTERS, searchPlants } from '@/domain/plants';
import { useBrowsablePlants } from '@/hooks/useBrowsablePlants';

export default function PlantsScreen() {
  const { t } = useTranslation();
  const plantsQuery = useBrowsablePlants();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_PLANT_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const plants = useMemo(
    () => searchPlants(filterPlants(plantsQuery.data ?? [], filters), searchText),
    [plantsQuery.data, filters, searchText],
  );

  function clearFilters() {
    setSearchText('');
    setFilters(NO_PLANT_FILTERS);
  }

  function renderResults() {
    if (!plantsQuery.data) return <QueryFallback query={plantsQuery} skeleton={<PlantGridSkeleton />} />;
    if (plantsQuery.data.length === 0) {
      return (
        <EmptyState
          picture={pictures.peaceLily}
          pictureFit="cutout"
          title={t('plants.emptyTitle')}
          message={t('plants.emptyMessage')}
        />
      );
    }
    if (plants.length === 0) return <NoResults onClear={clearFilters} />;
    return <PlantGrid plants={plants} queryKey={JSON.stringify([searchText, filters])} />;
  }

  return (
    <Screen
      header={
        <TopBar
          title={t('plants.title')}
          actions={
            <FilterButton
              activeCount={countPlantFilters(filters)}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          }
        />
      }
    >
      <View className="gap-2">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('plants.search')}
          className="mx-5"
        />
        <PlantFilterChips filters={filters} onChange={setFilters} />
      </View>
      {renderResults()}
      {isFilterSheetOpen && (
        <PlantFilterSheet
          filters={filters}
          resultCount={plants.length}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
