import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" aria-live="polite" accessible className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" weight="medium" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's row. */
  labelNote?: string;
  /** Shown below the control, unless there is an error. */
  hint?: string;
  error?: string;
  className?: string;
}

export function Field({
  label,
  labelNote,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="semibold" tone="secondary">
          {label}
        </Text>
        {labelNote ? (
          <Text variant="caption" tone="muted">
            {labelNote}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBoxClasses({ focused = false, invalid = false }): string {
  const restingClasses = focused ? 'border-2 border-primary px-[13px]' : 'border border-ink/15 px-3.5';
  return clsx(
    'min-h-[52px] flex-row items-center gap-2 rounded-field bg-card',
    invalid ? 'border-2 border-danger px-[13px]' : restingClasses,
  );
}
