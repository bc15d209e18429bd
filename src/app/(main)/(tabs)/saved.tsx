import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AirKitList } from '@/components/airKits/AirKitList';
import { SavedEstimates } from '@/components/estimates/SavedEstimates';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { SavedMoodboards } from '@/components/moodboards/SavedMoodboards';
import { SavedMaterials } from '@/components/saved/SavedMaterials';
import { SavedPlants } from '@/components/saved/SavedPlants';
import { ChipRow } from '@/components/ui/ChipRow';

const TABS = [
  { name: 'materials', Body: SavedMaterials },
  { name: 'plants', Body: SavedPlants },
  { name: 'estimates', Body: SavedEstimates },
  { name: 'moodboards', Body: SavedMoodboards },
  { name: 'airKits', Body: AirKitList },
] as const;

export default function SavedScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TABS.find(({ name }) => name === params.tab) ?? TABS[0];
  return (
    <Screen header={<PageTitle title={t('common.tabs.saved')} />}>
      <View className="pb-1">
        <ChipRow
          label={t('common.tabs.saved')}
          options={TABS.map(({ name }) => ({ value: name, label: t(`saved.tabs.${name}`) }))}
          value={selectedTab.name}
          onChange={(tab) => router.setParams({ tab })}
        />
      </View>
      <selectedTab.Body />
    </Screen>
  );
}
