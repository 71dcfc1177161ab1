import { type RefObject, useLayoutEffect, useRef } from 'react';
import { type GestureResponderEvent, Platform, type View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 450;
/** Shorter for typing, where a deliberate key can follow the last tap within 350 ms. */
const DOUBLE_KEY_MS = 300;
const DOUBLE_TAP_DISTANCE = 40;

export interface Point {
  x: number;
  y: number;
}

export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ControlTraits {
  /** Takes every tap of a quick series, as a digit or a stepper does. */
  repeats?: boolean;
  /** A key that is pressed in the middle of typing. */
  isTyped?: boolean;
  /** The tab bar stays in place when it changes the screen. */
  isTab?: boolean;
}

/** A control counts as a new one when its label changes. */
export interface Control extends ControlTraits {
  view: View | null;
  appearedAfter: Tap | null;
}

interface Tap extends Point {
  timeStamp: number;
  control: Control;
  /** Where the control was. */
  area: Area;
  /** The part of the screen that has changed since this tap. */
  changed?: Area;
  isExpired?: boolean;
}

let lastTap: Tap | null = null;
let lastPressed: Control | null = null;

/** The area in which TapShield blocks touches. Text fields and gestures cannot refuse a second tap themselves. */
export const useTapShield = create<{ area: Area | null }>(() => ({ area: null }));

export function contains({ left, top, right, bottom }: Area, { x, y }: Point, margin = 0): boolean {
  return x >= left - margin && x < right + margin && y >= top - margin && y < bottom + margin;
}

/** In the coordinates of a touch. A phone's `measure` answers at once, and a browser's only later. */
export function areaOf(view: View | null): Area | null {
  if (Platform.OS === 'web') return view?.getBoundingClientRect() ?? null;
  let area: Area | null = null;
  view?.measure((_x, _y, width, height, left, top) => {
    area = { left, top, right: left + width, bottom: top + height };
  });
  return area;
}

const EVERYWHERE: Area = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

let keypad: View | null = null;
let isUnderSheet = false;

/** A `ref` for the keypad. The shield leaves it uncovered, since it would outlast the keys' own shorter guard. */
export function keepUnshielded(view: View): () => void {
  keypad = view;
  if (lastTap?.changed) raiseShield(lastTap, lastTap.changed);
  return () => {
    if (keypad === view) keypad = null;
  };
}

/** A sheet's text fields lie where the keypad is, and they do need the shield. */
export function setUnderSheet(isCovered: boolean): void {
  isUnderSheet = isCovered;
  if (lastTap?.changed) raiseShield(lastTap, lastTap.changed);
}

function raiseShield({ x, y, isExpired }: Tap, changed: Area): void {
  if (isExpired) return;
  const area = {
    left: Math.max(changed.left, x - DOUBLE_TAP_DISTANCE),
    top: Math.max(changed.top, y - DOUBLE_TAP_DISTANCE),
    right: Math.min(changed.right, x + DOUBLE_TAP_DISTANCE),
    bottom: Math.min(changed.bottom, y + DOUBLE_TAP_DISTANCE),
  };
  // The keypad fills the window's bottom right corner.
  const keys = isUnderSheet ? null : areaOf(keypad);
  if (keys && area.right > keys.left && area.bottom > keys.top) {
    if (x < keys.left && y >= keys.top) area.right = keys.left;
    else area.bottom = keys.top;
  }
  useTapShield.setState({ area: area.bottom > area.top ? area : null });
}

function markChanged(tap: Tap, changed: Area): void {
  if (tap.changed === EVERYWHERE) return;
  tap.changed = changed;
  raiseShield(tap, changed);
}

/** Call when a screen or a sheet comes or goes, and so covers or uncovers everything. */
export function screenChanged(): void {
  if (lastTap && !lastTap.control.isTab) markChanged(lastTap, EVERYWHERE);
}

/** Registers `view` with the guard for as long as it is mounted under this label. */
export function useControl(
  view: RefObject<View | null>,
  label: string | undefined,
  { repeats, isTyped, isTab }: ControlTraits,
): RefObject<Control | null> {
  const current = useRef<Control>(null);
  useLayoutEffect(() => {
    const control: Control = { view: view.current, repeats, isTyped, isTab, appearedAfter: lastTap };
    current.current = control;
    return () => {
      control.view = null;
      if (lastTap?.control === control) markChanged(lastTap, lastTap.area);
    };
  }, [view, label, repeats, isTyped, isTab]);
  return current;
}

/** The control that was last pressed, by any means. Its `view` is null once it has gone. */
export function lastPressedControl(): Control | null {
  return lastPressed;
}

function isSecondTap(tap: Tap, first: Tap): boolean {
  const { control } = tap;
  if (tap.timeStamp - first.timeStamp > (control.isTyped ? DOUBLE_KEY_MS : DOUBLE_TAP_MS)) return false;
  if (Math.hypot(tap.x - first.x, tap.y - first.y) > DOUBLE_TAP_DISTANCE) return false;
  if (control === first.control) return !control.repeats;
  if (first.changed && contains(first.changed, tap)) return true;
  // A control that lies where the first tap fell, or where that tap's control was, has moved there since.
  return control.appearedAfter === first || contains(tap.area, first) || contains(first.area, tap);
}

/**
 * False for the second half of a double tap: on the same control, unless it repeats, or on a control that the
 * first half made appear, uncovered or moved under the finger.
 */
export function acceptTap(tap: Tap): boolean {
  if (lastTap && isSecondTap(tap, lastTap)) return false;
  lastTap = tap;
  lastPressed = tap.control;
  lowerShield();
  setTimeout(() => {
    tap.isExpired = true;
    if (lastTap === tap) lowerShield();
  }, DOUBLE_TAP_MS);
  return true;
}

function lowerShield(): void {
  if (useTapShield.getState().area) useTapShield.setState({ area: null });
}

/** `acceptTap` for a press event. A press by a keyboard or a screen reader has no place, and always counts. */
export function acceptPress(control: Control, event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const area = x && y && areaOf(control.view);
  if (event && area) return acceptTap({ x, y, timeStamp: event.timeStamp, control, area });
  lastPressed = control;
  return true;
}
