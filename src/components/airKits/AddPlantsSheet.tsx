import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describePlant } from '@/components/plants/describePlant';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { sizes } from '@/config/theme';
import { getQuantity } from '@/domain/airKits';
import { searchPlants } from '@/domain/plants';
import { useBrowsablePlants } from '@/hooks/useBrowsablePlants';
import { useUser } from '@/hooks/useUser';
import type { AirKit, Plant } from '@/types/api';

import { AirKitItemRow } from './AirKitItemRow';
import { describeAirKit } from './describeAirKit';

/** Every tap is saved at once, so closing the sheet loses nothing. */
export function AddPlantsSheet({ kit, onClose }: { kit: AirKit; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      height="full"
      title={t('airKits.addPlants')}
      subtitle={describeAirKit(t, kit)}
      // Above the keyboard of a small phone, a footer would leave no height for the search results.
      action={<TextButton label={t('airKits.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <PlantPicker kit={kit} />
    </Sheet>
  );
}

function PlantPicker({ kit }: { kit: AirKit }) {
  const { t } = useTranslation();
  const { hasPets } = useUser();
  const insets = useSafeAreaInsets();
  const plantsQuery = useBrowsablePlants();
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlashListRef<Plant>>(null);
  if (!plantsQuery.data) return <QueryFallback query={plantsQuery} />;

  const plants = searchPlants(plantsQuery.data, searchText);
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={(text) => {
          setSearchText(text);
          listRef.current?.scrollToOffset({ offset: 0 });
        }}
        placeholder={t('plants.search')}
        className="mx-5 mb-1"
      />
      {plants.length === 0 ? (
        <NoResults onClear={() => setSearchText('')} />
      ) : (
        <FlashList
          ref={listRef}
          data={plants}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: sizes.gutter,
            paddingBottom: insets.bottom + sizes.gap,
          }}
          renderItem={({ item: plant }) => (
            <AirKitItemRow
              kitId={kit.id}
              plantId={plant.id}
              plant={plant}
              quantity={getQuantity(kit.items, plant.id)}
              caption={describePlant(t, plant)}
              warning={hasPets && !plant.petSafe ? t('plants.keepAwayFromPets') : undefined}
            />
          )}
        />
      )}
    </>
  );
}
