import type { Touch } from 'react';

const SLOP = 10;
/** A finger that lands this soon after a scroll is there to stop it. */
const FLING_MS = 150;

let landing: Touch | undefined;
let scrolledAtMs = -Infinity;

function noteLanding({ changedTouches, timeStamp }: TouchEvent): void {
  landing = timeStamp - scrolledAtMs < FLING_MS ? undefined : changedTouches[0];
}

function noteScroll({ timeStamp }: Event): void {
  scrolledAtMs = timeStamp;
  landing = undefined;
}

/** Called before the first touch. A module is run only when first used, so it cannot do this by itself. */
export function watchTouches(): void {
  addEventListener('touchstart', noteLanding, { capture: true, passive: true });
  addEventListener('scroll', noteScroll, { capture: true, passive: true });
}

/** Whether a finger that has lifted was beyond doubt a tap: it stayed put, and nothing scrolled. */
export function isTap({ clientX, clientY }: Touch): boolean {
  return landing !== undefined && Math.hypot(clientX - landing.clientX, clientY - landing.clientY) < SLOP;
}
