import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/layout/ScreenList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { createSearchMatcher } from '@/domain/search';
import { useCities } from '@/hooks/useCatalog';
import type { City } from '@/types/api';

interface CitySheetProps {
  title?: string;
  cityName: string | null;
  onChange: (city: City) => void;
  onClose: () => void;
}

export function CitySheet({ title, cityName, onChange, onClose }: CitySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t('common.city.choose')} height="full" onClose={onClose}>
      <CitySearch
        cityName={cityName}
        onChange={(city) => {
          onClose();
          onChange(city);
        }}
      />
    </Sheet>
  );
}

function CitySearch({ cityName, onChange }: Pick<CitySheetProps, 'cityName' | 'onChange'>) {
  const { t } = useTranslation();
  const citiesQuery = useCities();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  const cities = citiesQuery.data?.filter((city) => matchesSearch([city.name, city.state, ...city.aliases]));

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('common.city.search')}
        className="mx-5"
      />
      {!cities && <QueryFallback query={citiesQuery} />}
      {cities?.length === 0 && (
        <EmptyState
          icon="location-outline"
          title={t('common.city.noMatch')}
          message={t('common.city.hint')}
          action={{ label: t('common.clearSearch'), variant: 'secondary', onPress: () => setSearchText('') }}
        />
      )}
      {cities && cities.length > 0 && (
        <ScreenList
          data={cities}
          ItemSeparatorComponent={null}
          keyExtractor={(city) => city.id}
          renderItem={({ item: city }) => (
            <ListRow
              label={city.name}
              caption={city.state}
              selected={city.name === cityName}
              onPress={() => onChange(city)}
            />
          )}
        />
      )}
    </>
  );
}
