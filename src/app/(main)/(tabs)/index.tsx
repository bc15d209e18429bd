import { useTranslation } from 'react-i18next';

import { EstimatorHero } from '@/components/home/EstimatorHero';
import { ExploreTiles } from '@/components/home/ExploreTiles';
import { HomeHeader } from '@/components/home/HomeHeader';
import { RoleTiles } from '@/components/home/RoleTiles';
import { TaskTiles } from '@/components/home/TaskTiles';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getGreetingName } from '@/domain/profile';
import { useAccount } from '@/hooks/useAccount';
import { useUser } from '@/hooks/useUser';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const { displayName } = useUser();
  return (
    <Screen header={<HomeHeader />}>
      <ScreenScroll onRefresh={refresh} className="gap-3 px-5 pt-1">
        <Text role="heading" variant="display">
          {t('home.greeting', { name: displayName && getGreetingName(displayName) })}
        </Text>
        <RoleTiles />
        <EstimatorHero />
        <SectionHeader title={t('home.explore')} />
        <ExploreTiles />
        <SectionHeader title={t('home.getItDone')} />
        <TaskTiles />
      </ScreenScroll>
    </Screen>
  );
}
