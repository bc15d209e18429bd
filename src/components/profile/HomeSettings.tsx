import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySheet } from '@/components/cities/CitySheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { BUDGET_BANDS, CLIMATE_ZONES } from '@/domain/enums';
import { useUpdateProfile } from '@/hooks/useUser';
import { showFailure, showToast } from '@/services/toast';
import type { ProfileUpdate } from '@/types/api';

import { CLIMATE_ICONS } from './climateIcons';

export function HomeSettings({ savedProfile }: { savedProfile: ProfileUpdate }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [editedField, setEditedField] = useState<keyof ProfileUpdate | null>(null);
  const profile = updateProfile.isPending ? updateProfile.variables : savedProfile;
  const closeSheet = () => setEditedField(null);

  function saveChanges(changes: Partial<ProfileUpdate>, confirmation: string = t('profile.updated')) {
    updateProfile.mutate(
      { ...profile, ...changes },
      { onSuccess: () => showToast(confirmation), onError: showFailure },
    );
  }

  return (
    <>
      <ListGroup title={t('profile.yourHome')}>
        <ListRow
          icon="location-outline"
          label={t('common.city.label')}
          value={profile.city}
          onPress={() => setEditedField('city')}
        />
        <ListRow
          icon={CLIMATE_ICONS[profile.climateZone]}
          label={t('profile.climate')}
          value={t(`enums.climateZone.${profile.climateZone}`)}
          onPress={() => setEditedField('climateZone')}
        />
        <ListRow
          icon="wallet-outline"
          label={t('profile.budget')}
          value={t(`enums.budgetBand.${profile.budgetBand}`)}
          onPress={() => setEditedField('budgetBand')}
        />
        <ListRow
          icon="paw-outline"
          label={t('profile.pets')}
          value={t(profile.hasPets ? 'common.yes' : 'common.no')}
          onPress={() => setEditedField('hasPets')}
        />
      </ListGroup>

      {editedField === 'city' && (
        <CitySheet
          cityName={profile.city}
          onChange={({ name, climateZone }) => {
            if (name === profile.city) return;
            saveChanges(
              { city: name, climateZone },
              t('profile.climateChanged', { climate: t(`enums.climateZone.${climateZone}`) }),
            );
          }}
          onClose={closeSheet}
        />
      )}
      {editedField === 'climateZone' && (
        <OptionSheet
          title={t('profile.climate')}
          options={CLIMATE_ZONES.map((value) => ({
            value,
            label: t(`enums.climateZone.${value}`),
            caption: t(`profile.climateCaption.${value}`),
            icon: CLIMATE_ICONS[value],
          }))}
          value={profile.climateZone}
          onChange={(climateZone) => saveChanges({ climateZone })}
          onClose={closeSheet}
        />
      )}
      {editedField === 'budgetBand' && (
        <OptionSheet
          title={t('profile.budget')}
          options={BUDGET_BANDS.map((value) => ({ value, label: t(`enums.priceBand.${value}`) }))}
          value={profile.budgetBand}
          onChange={(budgetBand) => saveChanges({ budgetBand })}
          onClose={closeSheet}
        />
      )}
      {editedField === 'hasPets' && (
        <OptionSheet
          title={t('profile.hasPets')}
          subtitle={t('profile.petsCaption')}
          options={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
          value={profile.hasPets}
          onChange={(hasPets) => saveChanges({ hasPets })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
