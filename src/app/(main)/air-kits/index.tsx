import { useTranslation } from 'react-i18next';

import { AirKitList } from '@/components/airKits/AirKitList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';

export default function AirKitsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('airKits.title')} />}>
      <AirKitList />
    </Screen>
  );
}
