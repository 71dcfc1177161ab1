import { type ReactElement, type ReactNode, type RefObject, useId, useLayoutEffect, useRef } from 'react';
import { type FocusEvent, Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native';
import { create } from 'zustand';
import { moveReaderFocus } from '@/lib/platform/screenReader';
import { type Control, lastPressedControl, screenChanged, setUnderSheet } from './doubleTap';
import { type SheetProps, SlidingSheet } from './SlidingSheet';

interface ShownSheet extends SheetProps {
  id: string;
  /** False while it slides away. */
  isOpen: boolean;
  /** Gets a screen reader's focus back when the sheet has gone. */
  opener: Control | null;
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
    changeSheets((sheets) => {
      const shown = { ...props, id, isOpen: true };
      if (sheets.some((sheet) => sheet.id === id))
        return sheets.map((sheet) => (sheet.id === id ? { ...shown, opener: sheet.opener } : sheet));
      // A sheet that replaces another was opened by a button that is going away with it.
      const replaced = sheets.find(({ isOpen }) => !isOpen);
      return [...sheets, { ...shown, opener: replaced ? replaced.opener : lastPressedControl() }];
    });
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

function removeSheet({ id, opener }: Pick<ShownSheet, 'id' | 'opener'>): void {
  const sheets = useSheets.getState();
  const isUnderAnother = frontOf(sheets.slice(sheets.findIndex((sheet) => sheet.id === id))) !== undefined;
  changeSheets((all) => all.filter((other) => other.id !== id));
  if (!isUnderAnother) moveReaderFocus(opener?.view);
}

function Sheets({ frontView }: { frontView: RefObject<View | null> }): ReactElement {
  const sheets = useSheets();
  return (
    // Always mounted, because it learns of the keyboard only when that opens or closes.
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="absolute inset-0">
      <View pointerEvents="box-none" className="flex-1">
        {sheets.map(({ id, opener, ...sheet }) => (
          <SlidingSheet
            key={id}
            {...sheet}
            isFront={id === frontOf(sheets)}
            frontView={frontView}
            onGone={() => removeSheet({ id, opener })}
          />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Draws every Sheet over its children, and keeps the focus and a screen reader on the one in front. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useSheets((sheets) => frontOf(sheets) !== undefined);
  const frontView = useRef<View>(null);
  // In a browser, the element that had the keyboard's focus gets it back when the last sheet closes.
  const focusBehind = useRef<FocusEvent['target']>(null);
  useLayoutEffect(() => {
    setUnderSheet(isCovered);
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
