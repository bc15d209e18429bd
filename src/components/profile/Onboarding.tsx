import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CitySelect } from '@/components/cities/CitySelect';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Logo } from '@/components/ui/Logo';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { BUDGET_BANDS } from '@/domain/enums';
import { createProfileSchema } from '@/domain/profile';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateProfile } from '@/hooks/useUser';
import { signOut } from '@/services/session';
import { showFailure } from '@/services/toast';
import type { City, ProfileUpdate } from '@/types/api';

import { ClimateGrid } from './ClimateGrid';

export function Onboarding() {
  const { t } = useTranslation();
  const account = useAccount();
  const updateProfile = useUpdateProfile();
  const [city, setCity] = useState<City | null>(null);
  const { control, handleSubmit, setValue } = useForm<ProfileUpdate>({
    defaultValues: { displayName: '', budgetBand: 'mid', hasPets: false },
    resolver: yupResolver(createProfileSchema(t)),
  });

  function selectCity(newCity: City) {
    setCity(newCity);
    setValue('city', newCity.name, { shouldValidate: true });
    setValue('climateZone', newCity.climateZone, { shouldValidate: true });
  }

  return (
    <Screen
      header={
        <View className="flex-row items-center justify-between gap-3 px-5">
          <Logo />
          <TextButton
            label={t('profile.switchAccount')}
            onPress={() => signOut(account).catch(showFailure)}
            className="shrink"
          />
        </View>
      }
    >
      <ScreenScroll>
        <Text role="heading" variant="display">
          {t('profile.onboardingTitle')}
        </Text>
        <FormTextField
          control={control}
          name="displayName"
          label={t('profile.yourName')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="city"
          render={({ fieldState: { error } }) => (
            <Field
              label={t('common.city.label')}
              hint={city ? undefined : t('common.city.hint')}
              error={error?.message}
            >
              <CitySelect cityName={city?.name ?? null} invalid={Boolean(error)} onChange={selectCity} />
            </Field>
          )}
        />
        <Controller
          control={control}
          name="climateZone"
          render={({ field, fieldState: { error } }) => (
            <Field
              label={t('profile.climate')}
              labelNote={
                city && city.climateZone === field.value
                  ? t('profile.suggestedFor', { city: city.name })
                  : undefined
              }
              error={error?.message}
            >
              <ClimateGrid value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
        <Controller
          control={control}
          name="budgetBand"
          render={({ field }) => (
            <Field label={t('profile.budget')}>
              <SegmentedControl
                label={t('profile.budget')}
                options={BUDGET_BANDS.map((value) => ({ value, label: t(`enums.priceBand.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <Controller
          control={control}
          name="hasPets"
          render={({ field }) => (
            <SwitchRow
              icon="paw-outline"
              label={t('profile.hasPets')}
              caption={t('profile.petsCaption')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScreenScroll>
      <Footer>
        <Button
          label={t('profile.continue')}
          busy={updateProfile.isPending}
          onPress={handleSubmit((profile) => updateProfile.mutate(profile, { onError: showFailure }))}
          className="flex-1"
        />
      </Footer>
    </Screen>
  );
}
