import { type GestureResponderEvent, Platform, type View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_DISTANCE = 40;

interface Point {
  x: number;
  y: number;
}

interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Tap extends Point {
  timeStamp: number;
  control: Control;
  /** Where the control was. */
  area: Area;
  /** Where, since this tap, something new has come under the finger. */
  changed: Area | null;
  isRecent: boolean;
}

/** A control under one name. With another name it is another control. */
export interface Control {
  view: View | null;
  /** The tab bar stays as it is when it changes the screen. */
  isTab: boolean;
  appearedAfter: Tap | null;
}

let lastTap: Tap | null = null;

/** Takes the second touch of a double tap, for text fields and gestures, which cannot refuse it themselves. */
export const useTapShield = create<{ area: Area | null }>(() => ({ area: null }));

function contains({ left, top, right, bottom }: Area, { x, y }: Point): boolean {
  return x >= left && x < right && y >= top && y < bottom;
}

const EVERYWHERE: Area = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

function markChanged(tap: Tap, changed: Area): void {
  if (tap.changed === EVERYWHERE) return;
  tap.changed = changed;
  if (!tap.isRecent) return;
  useTapShield.setState({
    area: {
      left: Math.max(changed.left, tap.x - DOUBLE_TAP_DISTANCE),
      top: Math.max(changed.top, tap.y - DOUBLE_TAP_DISTANCE),
      right: Math.min(changed.right, tap.x + DOUBLE_TAP_DISTANCE),
      bottom: Math.min(changed.bottom, tap.y + DOUBLE_TAP_DISTANCE),
    },
  });
}

export function controlAppeared(view: View | null, isTab: boolean): Control {
  return { view, isTab, appearedAfter: lastTap };
}

export function controlGone(control: Control): void {
  if (lastTap?.control === control) markChanged(lastTap, lastTap.area);
}

/** For when a screen or a sheet comes or goes, and so covers or uncovers everything. */
export function screenChanged(): void {
  if (lastTap && !lastTap.control.isTab) markChanged(lastTap, EVERYWHERE);
}

/** In the coordinates of a touch. A phone's `measure` answers at once, and a browser's only later. */
function areaOf(view: View): Area | null {
  if (Platform.OS === 'web') return view.getBoundingClientRect();
  let area: Area | null = null;
  view.measure((_x, _y, width, height, left, top) => {
    area = { left, top, right: left + width, bottom: top + height };
  });
  return area;
}

function isSecondTap(tap: Tap, first: Tap): boolean {
  if (tap.timeStamp - first.timeStamp > DOUBLE_TAP_MS) return false;
  if (Math.hypot(tap.x - first.x, tap.y - first.y) > DOUBLE_TAP_DISTANCE) return false;
  if (first.changed && contains(first.changed, tap)) return true;
  if (tap.control === first.control) return false;
  // A control that lies where the first tap fell, or where that tap's control was, has moved there since.
  return tap.control.appearedAfter === first || contains(tap.area, first) || contains(first.area, tap);
}

/**
 * False for the second half of a double tap whose first half made this control appear, uncovered it or moved it
 * under the finger. A control that was there already never loses a tap.
 */
export function acceptTap(control: Control, event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  const area = x && y && control.view && areaOf(control.view);
  if (!event || !area) return true;

  const tap: Tap = { x, y, timeStamp: event.timeStamp, control, area, changed: null, isRecent: true };
  if (lastTap && isSecondTap(tap, lastTap)) return false;
  lastTap = tap;
  useTapShield.setState({ area: null });
  setTimeout(() => {
    tap.isRecent = false;
    if (lastTap === tap) useTapShield.setState({ area: null });
  }, DOUBLE_TAP_MS);
  return true;
}
