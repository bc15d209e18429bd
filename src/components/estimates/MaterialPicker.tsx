import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CategoryChips } from '@/components/catalog/CategoryChips';
import { ScreenList } from '@/components/layout/ScreenList';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SURFACES } from '@/domain/enums';
import { hasLine, type LineKey } from '@/domain/estimateDraft';
import { listSurfaceCategories, listSurfaceMaterials } from '@/domain/surfaceMaterials';
import { useMaterials } from '@/hooks/useCatalog';
import { useMaterialSearch } from '@/hooks/useMaterialSearch';
import { playSelectionHaptic } from '@/services/haptics';
import type { Material, MaterialCategory, RoomType, Surface } from '@/types/api';

import { MaterialOption } from './MaterialOption';

interface MaterialPickerProps {
  initialSurface: Surface;
  canChangeSurface?: boolean;
  roomType: RoomType;
  lines: readonly LineKey[];
  onSelect: (material: Material, surface: Surface) => void;
  onClose: () => void;
}

export function MaterialPicker({
  initialSurface,
  canChangeSurface = false,
  roomType,
  lines,
  onSelect,
  onClose,
}: MaterialPickerProps) {
  const { t } = useTranslation();
  const [surface, setSurface] = useState(initialSurface);
  // On a small phone, the surface and category controls would leave no room for results above the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const selectMaterial = useCallback(
    (material: Material) => {
      playSelectionHaptic();
      onClose();
      onSelect(material, surface);
    },
    [onClose, onSelect, surface],
  );

  return (
    <Sheet title={t(`estimates.picker.title.${surface}`)} height="full" onClose={onClose}>
      {canChangeSurface && !isKeyboardVisible && (
        <SegmentedControl
          label={t('estimates.picker.surface')}
          options={SURFACES.map((value) => ({ value, label: t(`enums.surface.${value}`) }))}
          value={surface}
          onChange={setSurface}
          className="mx-5 mb-2.5"
        />
      )}
      <SurfaceMaterials
        key={surface}
        surface={surface}
        roomType={roomType}
        lines={lines}
        isKeyboardVisible={isKeyboardVisible}
        onSelect={selectMaterial}
      />
    </Sheet>
  );
}

interface SurfaceMaterialsProps extends Pick<MaterialPickerProps, 'roomType' | 'lines'> {
  surface: Surface;
  isKeyboardVisible: boolean;
  onSelect: (material: Material) => void;
}

function SurfaceMaterials({ surface, roomType, lines, isKeyboardVisible, onSelect }: SurfaceMaterialsProps) {
  const { t } = useTranslation();
  const materialsQuery = useMaterials();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<MaterialCategory | null>(null);
  const searchResults = useMaterialSearch(useDeferredValue(searchText));
  const categories = useMemo(
    () => listSurfaceCategories(materialsQuery.data ?? [], surface),
    [materialsQuery.data, surface],
  );
  const materials = useMemo(
    () => searchResults && listSurfaceMaterials(searchResults, { surface, roomType, category }),
    [searchResults, surface, roomType, category],
  );

  function clearFilters(): void {
    setSearchText('');
    setCategory(null);
  }

  if (!materials) return <QueryFallback query={materialsQuery} />;
  return (
    <>
      <View className="gap-1.5 pb-1.5">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('estimates.picker.search')}
          className="mx-5"
        />
        {categories.length > 1 && !isKeyboardVisible && (
          <CategoryChips categories={categories} value={category} onChange={setCategory} />
        )}
      </View>
      {materials.length === 0 ? (
        <NoResults onClear={clearFilters} />
      ) : (
        <ScreenList
          key={category}
          data={materials}
          keyExtractor={(material) => material.id}
          renderItem={({ item }) => (
            <MaterialOption
              material={item}
              roomType={roomType}
              isAdded={hasLine(lines, surface, item.id)}
              onSelect={onSelect}
            />
          )}
        />
      )}
    </>
  );
}
