import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import type { Option } from './option';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-field bg-skeleton', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="min-h-11 min-w-11 shrink grow p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[11px] border px-1.5',
                selected ? 'border-line bg-card' : 'border-transparent',
              )}
            >
              <Text
                variant="caption"
                weight="semibold"
                tone={selected ? 'ink' : 'secondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
