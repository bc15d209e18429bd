import { useTranslation } from 'react-i18next';

import { createPlantSchema } from '@/domain/admin/formSchemas';
import { getPlantValues } from '@/domain/admin/formValues';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { Plant } from '@/types/api';

import { SelectField, SwitchField } from '../fields/choiceFields';
import { FieldRow } from '../fields/FieldRow';
import { ImageField } from '../fields/ImageField';
import { TextEntryField } from '../fields/TextEntryField';
import { AliasesField, DescriptionField, NameField, TermsField } from '../fields/textFields';
import { useOptions } from '../fields/useOptions';
import { EntryForm } from './EntryForm';

export function PlantForm({ entry }: { entry: Plant | undefined }) {
  const { t } = useTranslation();
  const options = useOptions();
  const form = useEntryForm(getPlantValues(entry), createPlantSchema(t));
  const { control } = form;

  return (
    <EntryForm section="plants" entry={entry} form={form}>
      <ImageField
        control={control}
        name="imageUrl"
        entry={entry}
        fit="cutout"
        hint={t('admin.plant.imageHint')}
      />
      <NameField control={control} name="name" />
      <TextEntryField
        control={control}
        name="botanicalName"
        label={t('admin.plant.botanicalName')}
        autoCorrect={false}
      />
      <FieldRow>
        <SelectField
          control={control}
          name="light"
          label={t('admin.plant.light')}
          options={options.lightLevels}
        />
        <SelectField
          control={control}
          name="care"
          label={t('admin.plant.care')}
          options={options.careLevels}
        />
      </FieldRow>
      <FieldRow>
        <TextEntryField
          control={control}
          name="waterEveryDays"
          label={t('admin.plant.waterEvery')}
          suffix={t('admin.plant.days')}
          inputMode="numeric"
        />
        <TextEntryField
          control={control}
          name="sizeCm"
          label={t('admin.plant.size')}
          suffix={t('admin.plant.centimetres')}
          inputMode="numeric"
        />
      </FieldRow>
      <SwitchField
        control={control}
        name="petSafe"
        icon="paw-outline"
        label={t('admin.plant.petSafe')}
        caption={t('admin.plant.petSafeCaption')}
      />
      <DescriptionField control={control} name="description" />
      <TermsField
        control={control}
        name="pollutants"
        label={t('admin.plant.pollutants')}
        hint={t('admin.plant.pollutantsHint')}
      />
      <AliasesField control={control} name="aliases" />
    </EntryForm>
  );
}
