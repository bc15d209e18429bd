import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import type { Option } from './option';

const PRECEDING_CHIP_WIDTH = 120;

interface ChipRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice in a full-width scrolling row, which keeps the selected chip in view. */
export function ChipRow<Value>({ label, options, value, onChange }: ChipRowProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[String(value)] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - PRECEDING_CHIP_WIDTH) });
  }, [selectedOffset]);

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {options.map((option) => (
          <View
            key={String(option.value)}
            onLayout={({ nativeEvent }) =>
              setChipOffsets((offsets) => ({ ...offsets, [String(option.value)]: nativeEvent.layout.x }))
            }
          >
            <Chip
              role="radio"
              label={option.label}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
