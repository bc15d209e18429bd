import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createMaterialSchema } from '@/domain/admin/formSchemas';
import { getMaterialValues } from '@/domain/admin/formValues';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { Material } from '@/types/api';

import { ChipsField, SegmentedField, SelectField, SwitchField } from '../fields/choiceFields';
import { FieldRow } from '../fields/FieldRow';
import { ImageField } from '../fields/ImageField';
import { TextEntryField } from '../fields/TextEntryField';
import { AliasesField, DescriptionField, NameField, RupeesField } from '../fields/textFields';
import { useOptions } from '../fields/useOptions';
import { EntryForm } from './EntryForm';

export function MaterialForm({ entry }: { entry: Material | undefined }) {
  const { t } = useTranslation();
  const options = useOptions();
  const form = useEntryForm(getMaterialValues(entry), createMaterialSchema(t));
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const unitLabel = t(`enums.unit.${unit}`);

  return (
    <EntryForm section="materials" entry={entry} form={form}>
      <ImageField control={control} name="imageUrl" entry={entry} hint={t('admin.material.imageHint')} />
      <NameField control={control} name="name" />
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label={t('admin.material.category')}
          options={options.categories}
        />
        <SelectField control={control} name="unit" label={t('admin.material.unit')} options={options.units} />
      </FieldRow>
      {unit !== 'sqft' && (
        <TextEntryField
          control={control}
          name="coveragePerUnitSqft"
          label={t('admin.material.coverage', { unit: unitLabel })}
          suffix={t('enums.unit.sqft')}
          inputMode="decimal"
        />
      )}
      <FieldRow>
        <RupeesField
          control={control}
          name="priceMinInr"
          revalidates="priceMaxInr"
          label={t('admin.material.priceMin')}
          suffix={`/ ${unitLabel}`}
        />
        <RupeesField
          control={control}
          name="priceMaxInr"
          label={t('admin.material.priceMax')}
          suffix={`/ ${unitLabel}`}
        />
      </FieldRow>
      <View className="gap-1.5">
        <FieldRow>
          <RupeesField
            control={control}
            name="installedMinInrPerSqft"
            revalidates="installedMaxInrPerSqft"
            label={t('admin.material.installedMin')}
          />
          <RupeesField
            control={control}
            name="installedMaxInrPerSqft"
            revalidates="installedMinInrPerSqft"
            label={t('admin.material.installedMax')}
          />
        </FieldRow>
        <Text variant="caption" tone="muted">
          {t('admin.material.installedHint')}
        </Text>
      </View>
      <SegmentedField
        control={control}
        name="carbonScore"
        label={t('admin.material.carbonScore')}
        options={options.carbonScores}
      />
      <TextEntryField
        control={control}
        name="carbonKgPerUnit"
        label={t('admin.material.carbonKg', { unit: unitLabel })}
        suffix={t('admin.material.carbonUnit')}
        inputMode="decimal"
      />
      <SegmentedField
        control={control}
        name="vocLevel"
        label={t('admin.material.vocLevel')}
        options={options.vocLevels}
      />
      <ChipsField
        control={control}
        name="climates"
        label={t('admin.material.climates')}
        options={options.climateZones}
      />
      <ChipsField
        control={control}
        name="surfaces"
        label={t('admin.material.surfaces')}
        options={options.surfaces}
      />
      <SwitchField
        control={control}
        name="wetAreaSafe"
        icon="water-outline"
        label={t('admin.material.wetAreaSafe')}
        caption={t('admin.material.wetAreaSafeCaption')}
      />
      <SwitchField
        control={control}
        name="conventional"
        icon="git-compare-outline"
        label={t('admin.material.conventional')}
        caption={t('admin.material.conventionalCaption')}
      />
      <DescriptionField control={control} name="description" />
      <AliasesField control={control} name="aliases" />
    </EntryForm>
  );
}
