import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  caption?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. Pressing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <ListGroup>
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
