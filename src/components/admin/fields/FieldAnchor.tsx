import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

/** The mounted fields' views, by field name. */
export const FieldViewsContext = createContext<Map<string, View> | null>(null);

/** Registers a field's view, so that the form can scroll to its error. */
export function FieldAnchor({ name, children }: { name: string; children: ReactNode }) {
  const fieldViews = use(FieldViewsContext);
  return (
    <View
      collapsable={false}
      ref={(view) => {
        if (view) fieldViews?.set(name, view);
        else fieldViews?.delete(name);
      }}
    >
      {children}
    </View>
  );
}
