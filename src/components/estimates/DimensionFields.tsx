import type { TFunction } from 'i18next';
import { type Dispatch, memo, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';

import { Field, FieldError } from '@/components/ui/Field';
import { TextBox } from '@/components/ui/TextField';
import {
  DIMENSION_PARTS,
  type DimensionEntries,
  type DimensionEntry,
  getDimensionTexts,
  parseDimension,
  setDimensionText,
} from '@/domain/dimensionEntry';
import type { DraftAction } from '@/domain/estimateDraft';
import { DIMENSION_LIMITS, DIMENSION_NAMES, type DimensionName, type LengthUnit } from '@/domain/roomSize';
import { useLengthUnit } from '@/hooks/useRoomSizeFormatter';
import { formatFeetAndInches } from '@/utils/formatRoomSize';

const MAX_TEXT_LENGTH = 12;

function getErrorMessage(
  t: TFunction,
  name: DimensionName,
  entry: DimensionEntry,
  unit: LengthUnit,
): string | null {
  const { error } = parseDimension(name, entry);
  if (error === null || error === 'missing') return null;
  const { minM, maxM } = DIMENSION_LIMITS[name];
  return t(`estimates.dimension.error.${error}`, {
    dimension: t(`estimates.dimension.${name}`),
    min: unit === 'feet' ? formatFeetAndInches(minM) : minM,
    max: unit === 'feet' ? formatFeetAndInches(maxM) : `${maxM} ${t('estimates.units.metres')}`,
  });
}

interface DimensionFieldsProps {
  dimensions: DimensionEntries;
  dispatch: Dispatch<DraftAction>;
}

export function DimensionFields({ dimensions, dispatch }: DimensionFieldsProps) {
  const { t } = useTranslation();
  const unit = useLengthUnit();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const errorMessages = DIMENSION_NAMES.map((name) => getErrorMessage(t, name, dimensions[name], unit));

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {DIMENSION_NAMES.map((name, index) => (
          <DimensionField
            key={name}
            name={name}
            entry={dimensions[name]}
            unit={unit}
            invalid={errorMessages[index] !== null}
            inputsRef={inputsRef}
            dispatch={dispatch}
          />
        ))}
      </View>
      {errorMessages.map((message) => (message ? <FieldError key={message} message={message} /> : null))}
    </View>
  );
}

interface DimensionFieldProps {
  name: DimensionName;
  entry: DimensionEntry;
  unit: LengthUnit;
  invalid: boolean;
  /** Every dimension's inputs, in the order that the return key visits them. */
  inputsRef: RefObject<(TextInput | null)[]>;
  dispatch: Dispatch<DraftAction>;
}

const DimensionField = memo(function DimensionField({
  name,
  entry,
  unit,
  invalid,
  inputsRef,
  dispatch,
}: DimensionFieldProps) {
  const { t } = useTranslation();
  const dimension = t(`estimates.dimension.${name}`);
  const texts = getDimensionTexts(entry, unit);
  const parts = DIMENSION_PARTS[unit];

  return (
    <Field label={dimension} className="flex-1">
      {parts.map((part, partIndex) => {
        const inputIndex = DIMENSION_NAMES.indexOf(name) * parts.length + partIndex;
        const isLastInput = inputIndex === DIMENSION_NAMES.length * parts.length - 1;
        return (
          <TextBox
            key={part}
            ref={(input) => {
              inputsRef.current[inputIndex] = input;
            }}
            aria-label={t(`estimates.dimension.part.${part}`, { dimension })}
            value={texts[part]}
            onChangeText={(text) =>
              dispatch({ type: 'setDimension', name, entry: setDimensionText(entry, part, text) })
            }
            suffix={t(`estimates.units.${part}`)}
            invalid={invalid}
            weight="semibold"
            inputMode={part === 'metres' ? 'decimal' : 'numeric'}
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus
            enterKeyHint={isLastInput ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={() =>
              isLastInput ? Keyboard.dismiss() : inputsRef.current[inputIndex + 1]?.focus()
            }
          />
        );
      })}
    </Field>
  );
});
