import { useTranslation } from 'react-i18next';

import { createStyleSchema } from '@/domain/admin/formSchemas';
import { getStyleValues } from '@/domain/admin/formValues';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { Style } from '@/types/api';

import { ImageField } from '../fields/ImageField';
import { PaletteField } from '../fields/PaletteField';
import { DescriptionField, NameField } from '../fields/textFields';
import { EntryForm } from './EntryForm';

export function StyleForm({ entry }: { entry: Style | undefined }) {
  const { t } = useTranslation();
  const form = useEntryForm(getStyleValues(entry), createStyleSchema(t));
  const { control } = form;

  return (
    <EntryForm section="styles" entry={entry} form={form}>
      <ImageField
        control={control}
        name="imageUrl"
        entry={entry}
        fit="room"
        hint={t('admin.style.imageHint')}
      />
      <NameField control={control} name="name" />
      <DescriptionField control={control} name="description" />
      <PaletteField control={control} name="palette" />
    </EntryForm>
  );
}
