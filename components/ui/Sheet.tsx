import { type ReactElement, type ReactNode, type RefObject, useId, useLayoutEffect, useRef } from 'react';
import { type FocusEvent, Keyboard, Platform, View } from 'react-native';
import { create } from 'zustand';
import { screenChanged } from './doubleTap';
import { type SheetProps, SlidingSheet } from './SlidingSheet';

interface ShownSheet extends SheetProps {
  id: string;
  /** False while it slides away. */
  isOpen: boolean;
}

/** Bottom first. They share one layer above the app, because iOS presents only one native dialog at a time. */
const useSheets = create<ShownSheet[]>(() => []);

function changeSheets(change: (sheets: ShownSheet[]) => ShownSheet[]): void {
  useSheets.setState(change, true);
}

const frontOf = (sheets: ShownSheet[]): string | undefined => sheets.findLast(({ isOpen }) => isOpen)?.id;

/**
 * A dialog at the foot of the screen, open while it is rendered. SheetHost draws it, so its children get the
 * app's contexts and not their screen's.
 */
export function Sheet(props: SheetProps): null {
  const id = useId();
  useLayoutEffect(() => {
    const shown = { ...props, id, isOpen: true };
    changeSheets((sheets) =>
      sheets.some((sheet) => sheet.id === id)
        ? sheets.map((sheet) => (sheet.id === id ? shown : sheet))
        : [...sheets, shown],
    );
  });
  useLayoutEffect(() => {
    screenChanged();
    Keyboard.dismiss();
    return () => {
      screenChanged();
      changeSheets((sheets) =>
        sheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
      );
    };
  }, [id]);
  return null;
}

function Sheets({ frontView }: { frontView: RefObject<View | null> }): ReactElement[] {
  const sheets = useSheets();
  return sheets.map(({ id, ...sheet }) => (
    <SlidingSheet
      key={id}
      {...sheet}
      isFront={id === frontOf(sheets)}
      frontView={frontView}
      onGone={() => changeSheets((all) => all.filter((other) => other.id !== id))}
    />
  ));
}

/** Draws every Sheet over its children, and keeps the focus and a screen reader on the one in front. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useSheets((sheets) => frontOf(sheets) !== undefined);
  const frontView = useRef<View>(null);
  // Only in a browser does a keyboard move the focus, which a sheet takes and must give back.
  const focusBehind = useRef<FocusEvent['target']>(null);
  useLayoutEffect(() => {
    if (!isCovered) focusBehind.current?.focus();
  }, [isCovered]);

  function keepFocus({ target }: FocusEvent): void {
    if (frontOf(useSheets.getState())) frontView.current?.focus();
    else focusBehind.current = target;
  }

  return (
    <>
      <View
        className="flex-1"
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        onFocus={Platform.OS === 'web' ? keepFocus : undefined}
      >
        {children}
      </View>
      <Sheets frontView={frontView} />
    </>
  );
}
