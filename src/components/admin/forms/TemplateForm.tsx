import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { createTemplateSchema } from '@/domain/admin/formSchemas';
import { getTemplateValues } from '@/domain/admin/formValues';
import { summarizeMaterial, summarizePlant } from '@/domain/admin/summaries';
import { isBoardMaterial } from '@/domain/admin/templateItems';
import { useMaterials, usePlants, useStyles } from '@/hooks/useCatalog';
import { useEntryForm } from '@/hooks/useEntryForm';
import type { Template } from '@/types/api';

import { SelectField } from '../fields/choiceFields';
import { ImageField } from '../fields/ImageField';
import { ItemListField } from '../fields/ItemListField';
import { useOptions } from '../fields/useOptions';
import { EntryForm } from './EntryForm';

export function TemplateForm({ entry }: { entry: Template | undefined }) {
  const { t } = useTranslation();
  const options = useOptions();
  const styles = useStyles();
  const materials = useMaterials();
  const plants = usePlants();
  const form = useEntryForm(getTemplateValues(entry), createTemplateSchema(t));
  const { control } = form;

  if (!styles.data) return <MissingRecordScreen query={styles} />;
  if (!materials.data) return <MissingRecordScreen query={materials} />;
  if (!plants.data) return <MissingRecordScreen query={plants} />;

  const styleOptions = styles.data
    .filter((style) => !style.archived || style.id === entry?.styleId)
    .map((style) => ({ value: style.id, label: style.name }));

  return (
    <EntryForm
      section="templates"
      entry={entry}
      form={form}
      refusalMessages={{ roomType: t('admin.template.duplicate') }}
    >
      <ImageField
        control={control}
        name="imageUrl"
        entry={entry}
        fit="room"
        hint={t('admin.template.imageHint')}
      />
      <SelectField
        control={control}
        name="styleId"
        revalidates="roomType"
        label={t('admin.template.style')}
        options={styleOptions}
      />
      <SelectField
        control={control}
        name="roomType"
        label={t('admin.template.room')}
        options={options.roomTypes}
      />
      <ItemListField
        control={control}
        name="materialIds"
        section="materials"
        items={materials.data}
        summarize={(material) => summarizeMaterial(t, material)}
        isCandidate={isBoardMaterial}
      />
      <ItemListField
        control={control}
        name="plantIds"
        section="plants"
        items={plants.data}
        summarize={summarizePlant}
      />
    </EntryForm>
  );
}
