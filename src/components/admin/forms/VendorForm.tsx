import { useTranslation } from 'react-i18next';

import { createVendorSchema } from '@/domain/admin/formSchemas';
import { getVendorValues } from '@/domain/admin/formValues';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { AdminVendor } from '@/types/api';

import { ChipsField, CityField } from '../fields/choiceFields';
import { ImageField } from '../fields/ImageField';
import { TextEntryField } from '../fields/TextEntryField';
import { NameField } from '../fields/textFields';
import { useOptions } from '../fields/useOptions';
import { VendorAccount } from '../vendorAccount/VendorAccount';
import { EntryForm } from './EntryForm';

export function VendorForm({ entry }: { entry: AdminVendor | undefined }) {
  const { t } = useTranslation();
  const options = useOptions();
  const form = useEntryForm(getVendorValues(entry), createVendorSchema(t));
  const { control } = form;

  return (
    <EntryForm section="vendors" entry={entry} form={form}>
      <ImageField control={control} name="imageUrl" entry={entry} hint={t('admin.vendor.imageHint')} />
      <NameField control={control} name="name" />
      <CityField control={control} name="city" />
      <TextEntryField
        control={control}
        name="phoneNumber"
        label={t('admin.vendor.phoneNumber')}
        inputMode="tel"
      />
      <ChipsField
        control={control}
        name="categories"
        label={t('admin.vendor.categories')}
        options={options.categories}
      />
      <TextEntryField
        control={control}
        name="rating"
        label={t('admin.vendor.rating')}
        labelNote={t('admin.form.optional')}
        hint={t('admin.vendor.ratingHint')}
        suffix={t('admin.vendor.ratingSuffix')}
        inputMode="decimal"
      />
      <VendorAccount vendor={entry} />
    </EntryForm>
  );
}
