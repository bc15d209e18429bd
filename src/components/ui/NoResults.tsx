import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResults({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  );
}
