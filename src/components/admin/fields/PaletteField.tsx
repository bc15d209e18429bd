import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { TextBox } from '@/components/ui/TextField';
import { colors } from '@/config/theme';
import { parseHexColor } from '@/domain/admin/parsing';

import { FieldAnchor } from './FieldAnchor';
import { type FieldBinding, useField } from './useField';

const MAX_COLOR_COUNT = 10;

export function PaletteField<Values extends FieldValues, Write>(
  binding: FieldBinding<Values, Write, string[]>,
) {
  const { t } = useTranslation();
  const { value: colorTexts, onChange, error } = useField<Values, Write, string[]>(binding);
  const replaceColor = (colorIndex: number, newText: string) =>
    onChange(colorTexts.map((text, index) => (index === colorIndex ? newText : text)));

  return (
    <FieldAnchor name={binding.name}>
      <Field label={t('admin.style.palette')} hint={t('admin.style.paletteHint')} error={error}>
        {colorTexts.map((text, index) => {
          const color = parseHexColor(text);
          const position = index + 1;
          return (
            <View key={index} className="flex-row items-center gap-2">
              <View
                className="h-[52px] w-[52px] rounded-field border border-line"
                style={{ backgroundColor: color ?? colors.fill }}
              />
              <TextBox
                aria-label={t('admin.style.color', { position })}
                value={text}
                onChangeText={(newText) => replaceColor(index, newText)}
                invalid={Boolean(error) && !color}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
                className="flex-1"
              />
              <IconButton
                variant="plain"
                icon="close"
                color="muted"
                label={t('admin.style.removeColor', { position })}
                onPress={() => onChange(colorTexts.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          );
        })}
      </Field>
      <TextButton
        icon="add"
        label={t('admin.style.addColor')}
        disabled={colorTexts.length >= MAX_COLOR_COUNT}
        onPress={() => onChange([...colorTexts, ''])}
        className="self-start"
      />
    </FieldAnchor>
  );
}
