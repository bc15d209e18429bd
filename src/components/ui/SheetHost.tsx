import { Fragment, type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';

// Sheets render in the app's own view tree rather than in a native Modal: iOS cannot present a Modal
// (or the photo picker) while another is dismissing, and toasts cannot draw above one.
const useOpenSheets = create<{ sheets: Record<string, ReactNode> }>(() => ({ sheets: {} }));

/** Renders its children in the SheetHost. */
export function SheetPortal({ children }: { children: ReactNode }) {
  const sheetId = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => useOpenSheets.setState(({ sheets: { [sheetId]: _closed, ...sheets } }) => ({ sheets }));
  }, [sheetId]);

  useLayoutEffect(() => {
    useOpenSheets.setState(({ sheets }) => ({ sheets: { ...sheets, [sheetId]: children } }));
  }, [sheetId, children]);

  return null;
}

/** Draws open sheets above its children, and hides the children from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = Object.entries(useOpenSheets((state) => state.sheets));
  return (
    <View className="flex-1 overflow-hidden">
      <View className="flex-1" collapsable={false} aria-hidden={sheets.length > 0}>
        {children}
      </View>
      {sheets.map(([sheetId, sheet]) => (
        <Fragment key={sheetId}>{sheet}</Fragment>
      ))}
    </View>
  );
}
