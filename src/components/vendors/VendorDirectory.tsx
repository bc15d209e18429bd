import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CitySelect } from '@/components/cities/CitySelect';
import { CitySheet } from '@/components/cities/CitySheet';
import { PagedList } from '@/components/layout/PagedList';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { Option } from '@/components/ui/option';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { pictures } from '@/config/pictures';
import { MATERIAL_CATEGORIES } from '@/domain/enums';
import { getLineCategories } from '@/domain/vendors';
import { useUser } from '@/hooks/useUser';
import { useVendors } from '@/hooks/useVendors';
import type { City, Estimate, MaterialCategory } from '@/types/api';

import { PartyListSkeleton } from './PartyListSkeleton';
import { VendorCard } from './VendorCard';

type CategoryFilter = MaterialCategory | 'all' | 'estimate';

/** With an `estimate`, the list starts on its categories and passes it on to the request form. */
export function VendorDirectory({ estimate }: { estimate?: Estimate }) {
  const { t } = useTranslation();
  const user = useUser();
  const [chosenCity, setChosenCity] = useState<City | null>(null);
  const [chosenFilter, setChosenFilter] = useState<CategoryFilter | null>(null);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const cityName = chosenCity?.name ?? user.city ?? '';
  const filter = chosenFilter ?? (estimate ? 'estimate' : 'all');
  const categories = useMemo(() => {
    if (filter === 'estimate') return getLineCategories(estimate?.lines ?? []);
    return filter === 'all' ? [] : [filter];
  }, [filter, estimate]);
  const { query, vendors, isCityEmpty } = useVendors(cityName, categories);

  const filterOptions: Option<CategoryFilter>[] = [
    { value: 'all', label: t('common.all') },
    ...MATERIAL_CATEGORIES.map((value) => ({ value, label: t(`enums.category.${value}`) })),
  ];
  if (estimate) filterOptions.unshift({ value: 'estimate', label: t('vendors.forEstimate') });

  return (
    <>
      <View className="gap-1.5 pb-1 pt-0.5">
        <View className="px-5">
          <CitySelect cityName={cityName} onChange={setChosenCity} />
        </View>
        <ChipRow
          label={t('vendors.category')}
          options={filterOptions}
          value={filter}
          onChange={setChosenFilter}
        />
      </View>
      {!vendors && <QueryFallback query={query} skeleton={<PartyListSkeleton withPictures />} />}
      {isCityEmpty && (
        <EmptyState
          picture={pictures.haveli}
          title={t('vendors.emptyCity.title')}
          message={t('vendors.emptyCity.message')}
          action={{ label: t('vendors.emptyCity.action'), onPress: () => setIsChoosingCity(true) }}
        />
      )}
      {vendors?.length === 0 && !isCityEmpty && (
        <EmptyState
          icon="search-outline"
          title={t('vendors.noMatch.title')}
          message={t('vendors.noMatch.message', { city: cityName })}
          action={{
            label: t('common.clearFilters'),
            variant: 'secondary',
            onPress: () => setChosenFilter('all'),
          }}
        />
      )}
      {vendors && vendors.length > 0 && (
        <PagedList
          key={`${cityName}/${filter}`}
          query={query}
          data={vendors}
          ListHeaderComponent={
            estimate && (
              <View className="pb-2.5">
                <Notice
                  icon="calculator-outline"
                  message={t('vendors.estimateAttached', { name: estimate.name })}
                />
              </View>
            )
          }
          renderItem={({ item: vendor }) => (
            <VendorCard
              vendor={vendor}
              isOwnListing={vendor.id === user.vendorId}
              estimateId={estimate?.id}
            />
          )}
        />
      )}
      {isChoosingCity && (
        <CitySheet cityName={cityName} onChange={setChosenCity} onClose={() => setIsChoosingCity(false)} />
      )}
    </>
  );
}
