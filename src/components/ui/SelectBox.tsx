import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { getFieldBoxClasses } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SelectBoxProps {
  label: string;
  valueLabel: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** The closed state of a select. Wrap it in a Field for a visible label. */
export function SelectBox({ label, valueLabel, placeholder = '', icon, invalid, onPress }: SelectBoxProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueLabel ?? placeholder}`}
      onPress={onPress}
      className={clsx(getFieldBoxClasses({ invalid }), 'active:bg-fill')}
    >
      {icon && <Icon name={icon} color="primary" size={19} />}
      <Text tone={valueLabel ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
        {valueLabel ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Pressable>
  );
}
