import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';

const CARD_CLASSES = 'rounded-card border bg-card';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD_CLASSES, 'border-line', className)} {...props} />;
}

interface PressableCardProps extends PressableProps {
  children: ReactNode;
  /** Makes the card one choice of a radio group. */
  selected?: boolean;
}

/** A screen reader treats the card as one element: place other controls beside it, not inside it. */
export function PressableCard({ selected, className, children, ...props }: PressableCardProps) {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={clsx(CARD_CLASSES, 'active:bg-fill', selected ? 'border-primary' : 'border-line', className)}
      {...props}
    >
      {children}
      {selected && (
        <View className="pointer-events-none absolute -inset-px rounded-card border-2 border-primary" />
      )}
    </Pressable>
  );
}
