import { useTranslation } from 'react-i18next';

import { SavedEstimates } from '@/components/estimates/SavedEstimates';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';

/** The Saved tab's list, stacked above the estimator: at the limit, a user deletes one here without losing the draft. */
export default function EstimatesRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('estimates.list.title')} />}>
      <SavedEstimates />
    </Screen>
  );
}
