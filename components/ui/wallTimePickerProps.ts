/** Times are wall times read as UTC, so a picker never consults the phone's zone. */
export interface WallTimePickerProps {
  label: string;
  /** The part that this picker changes; the other is kept. */
  part: 'date' | 'time';
  wallMs: number;
  latestWallMs?: number;
  onChange(wallMs: number): void;
}
