import { clsx } from 'clsx';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function ListGroup({ title, className, children }: ListGroupProps) {
  return (
    <View className={clsx('gap-2', className)}>
      {title ? (
        <Text role="heading" variant="overline" tone="muted" className="px-1 pt-2">
          {title}
        </Text>
      ) : null}
      <Card className="overflow-hidden">
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View className="mx-3.5 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
