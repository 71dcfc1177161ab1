import { type ReactElement, useState } from 'react';
import { FONTS } from '@/lib/platform/fonts';
import type { WallTimePickerProps } from './WallTimePicker';

function fieldsOf(wallMs: number): Record<WallTimePickerProps['part'], string> {
  const iso = new Date(wallMs).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function WallTimePicker({
  label,
  part,
  wallMs,
  latestWallMs,
  onChange,
}: WallTimePickerProps): ReactElement {
  // A half-typed value must not be overwritten while the user is still typing.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change(value: string): void {
    const fields = { ...fieldsOf(wallMs), [part]: value };
    const picked = Date.parse(`${fields.date}T${fields.time}:00Z`);
    const isWhole = picked >= 0;
    setUnfinished(isWhole ? null : value);
    if (isWhole) onChange(picked);
  }

  return (
    <input
      type={part}
      aria-label={label}
      value={unfinished ?? fieldsOf(wallMs)[part]}
      onBlur={() => setUnfinished(null)}
      max={part === 'date' && latestWallMs !== undefined ? fieldsOf(latestWallMs).date : undefined}
      onChange={({ target }) => change(target.value)}
      className="min-h-control max-w-full rounded-md border border-edge bg-card px-2 text-[1.0625rem] text-ink scheme-light-dark"
      style={{ fontFamily: FONTS.regular }}
    />
  );
}
