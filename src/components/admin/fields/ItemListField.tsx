import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import type { EntrySummary } from '@/domain/admin/summaries';
import { moveIdUp, toggleId } from '@/domain/admin/templateItems';
import { findByIds, indexById } from '@/domain/indexById';

import { EntryLabel } from '../list/EntryLabel';
import { FieldAnchor } from './FieldAnchor';
import { ItemPickerSheet, type ItemSection } from './ItemPickerSheet';
import { type FieldBinding, useField } from './useField';

interface ItemListFieldProps<Item> {
  section: ItemSection;
  /** The whole list, archived items included. */
  items: Item[];
  summarize: (item: Item) => EntrySummary;
  /** Limits the picker's listed items. */
  isCandidate?: (item: Item) => boolean;
}

/** An ordered list of material or plant IDs. */
export function ItemListField<
  Values extends FieldValues,
  Write,
  Item extends { id: string; archived: boolean },
>({
  section,
  items,
  summarize,
  isCandidate = () => true,
  ...binding
}: ItemListFieldProps<Item> & FieldBinding<Values, Write, string[]>) {
  const { t } = useTranslation();
  const { value: ids, onChange, error } = useField<Values, Write, string[]>(binding);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chosenSummaries = findByIds(indexById(items), ids).map(summarize);

  return (
    <FieldAnchor name={binding.name}>
      <Field
        label={t(`admin.sections.${section}.title`)}
        hint={t(`admin.template.${section}Hint`)}
        error={error}
      >
        {chosenSummaries.length > 0 && (
          <ListGroup>
            {chosenSummaries.map((summary, index) => (
              <ChosenItemRow
                key={summary.id}
                section={section}
                summary={summary}
                onMoveUp={index > 0 ? () => onChange(moveIdUp(ids, summary.id)) : undefined}
                onRemove={() => onChange(toggleId(ids, summary.id))}
              />
            ))}
          </ListGroup>
        )}
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t(`admin.template.choose.${section}`)}
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {isPickerOpen && (
        <ItemPickerSheet
          section={section}
          candidates={items.filter((item) => !item.archived && isCandidate(item)).map(summarize)}
          checkedIds={ids}
          onToggle={(id) => onChange(toggleId(ids, id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldAnchor>
  );
}

interface ChosenItemRowProps {
  section: ItemSection;
  summary: EntrySummary;
  onMoveUp: (() => void) | undefined;
  onRemove: () => void;
}

function ChosenItemRow({ section, summary, onMoveUp, onRemove }: ChosenItemRowProps) {
  const { t } = useTranslation();
  const name = summary.title;
  return (
    <View className="flex-row items-center gap-2.5 py-2 pl-2.5 pr-0.5">
      <EntryLabel
        section={section}
        summary={summary.archived ? { ...summary, caption: t('common.noLongerListed') } : summary}
      />
      <View className="flex-row">
        {onMoveUp && (
          <IconButton
            variant="plain"
            icon="arrow-up"
            color="primary"
            label={t('admin.template.moveUp', { name })}
            onPress={onMoveUp}
          />
        )}
        <IconButton
          variant="plain"
          icon="close"
          color="muted"
          label={t('admin.template.remove', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
