import { useTranslation } from 'react-i18next';

import { createCitySchema } from '@/domain/admin/formSchemas';
import { getCityValues } from '@/domain/admin/formValues';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { City } from '@/types/api';

import { SelectField } from '../fields/choiceFields';
import { TextEntryField } from '../fields/TextEntryField';
import { AliasesField, NameField } from '../fields/textFields';
import { useOptions } from '../fields/useOptions';
import { EntryForm } from './EntryForm';

export function CityForm({ entry }: { entry: City | undefined }) {
  const { t } = useTranslation();
  const options = useOptions();
  const form = useEntryForm(getCityValues(entry), createCitySchema(t));
  const { control } = form;

  return (
    <EntryForm
      section="cities"
      entry={entry}
      form={form}
      refusalMessages={{ name: t('admin.city.duplicate') }}
    >
      <NameField control={control} name="name" />
      <TextEntryField control={control} name="state" label={t('admin.city.state')} autoCapitalize="words" />
      <SelectField
        control={control}
        name="climateZone"
        label={t('admin.city.climateZone')}
        hint={t('admin.city.climateHint')}
        options={options.climateZones}
      />
      <AliasesField control={control} name="aliases" />
    </EntryForm>
  );
}
