import type { Canvas } from '@/lib/domain/charts/drawing';
import { useWording } from '@/lib/hooks/core/contexts';
import { useTextScale } from '@/lib/platform/textScale';
import { TYPE_SCALE } from '../ui/typeScale';

/** `width` is the space inside a card's padding. */
export function useCanvas(width: number): Canvas {
  const fontSize = TYPE_SCALE.small.fontSize * useTextScale();
  // Larger text needs a taller plot to keep the labels of the limits apart.
  const plotHeight = Math.round(Math.min(width * 0.56, 220) + (fontSize - TYPE_SCALE.small.fontSize) * 6);
  return { ...useWording(), width, plotHeight, fontSize };
}
