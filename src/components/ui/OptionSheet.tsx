import { playSelectionHaptic } from '@/services/haptics';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { Option } from './option';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly (Option<Value> & { caption?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a short list. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            label={option.label}
            caption={option.caption}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => {
              playSelectionHaptic();
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
