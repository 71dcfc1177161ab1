import { bisectLeft } from 'd3-array';
import { CONTEXTS, type EntryValues } from '../entry';
import { characterCount, NOTE_MAX } from '../note';
import { isEmpty } from '../sameEntry';
import { type Day, DAY_MS, MINUTE_MS, startOfMinute, wallMsOf } from '../time';
import { momentIn } from '../zone';
import { joinNotes } from './layouts/layout';

const READINGS = ['meter', 'sensor', 'scan'] as const;
const SCAN_NEAR_MS = 15 * MINUTE_MS;
/** No sensor takes two readings this close together. */
const SAME_WALL_TIME_MS = 30_000;
/** How many of a minute's entries a value may join. The limit keeps a malformed file from taking minutes. */
const ENTRIES_TRIED = 8;

/** With only a note, it is a diary note. */
export interface FileEntry extends EntryValues {
  reading: (typeof READINGS)[number];
  /** The file gave no offset, so the phone's zone was assumed. */
  isLocalTime: boolean;
}

/** A file's rows by their local day, in the file's order. A reading with nothing else is packed into a number. */
export interface FileDays {
  days: Map<Day, (FileEntry | number)[]>;
  /** In the app's own format, whose rows are entries as they stand. */
  isOwn: boolean;
  timeZone: string;
}

// 27 bits of time, 12 of offset, 10 of glucose and 3 of flags: a double holds them exactly.
const [OFFSETS, LEVELS, FLAGS] = [4096, 1024, 8];

export function pack(entry: FileEntry): number {
  const time = (wallMsOf(entry) % DAY_MS) * OFFSETS + entry.offsetMin + OFFSETS / 2;
  const flags = READINGS.indexOf(entry.reading) * 2 + Number(entry.isLocalTime);
  return (time * LEVELS + entry.glucoseMgdl!) * FLAGS + flags;
}

function unpack(day: Day, row: FileEntry | number): FileEntry {
  if (typeof row !== 'number') return { ...row };
  const time = Math.floor(row / (LEVELS * FLAGS));
  const rest = row - time * LEVELS * FLAGS;
  const offsetMin = (time % OFFSETS) - OFFSETS / 2;
  return {
    atMs: day * DAY_MS + Math.floor(time / OFFSETS) - offsetMin * MINUTE_MS,
    offsetMin,
    glucoseMgdl: rest >> 3,
    context: null,
    carbsGrams: null,
    insulinUnits: null,
    medicationId: null,
    note: '',
    reading: READINGS[(rest & 7) >> 1]!,
    isLocalTime: (rest & 1) === 1,
  };
}

const rowsOn = ({ days }: FileDays, day: Day): FileEntry[] =>
  (days.get(day) ?? []).map((row) => unpack(day, row));

/** Moves the second run through an autumn's repeated hour to the later offset. The runs may be interleaved. */
function placeRepeatedHour(entries: FileEntry[], day: Day, timeZone: string): void {
  const { offsetMin } = momentIn(timeZone, (day + 2) * DAY_MS);
  if (offsetMin >= momentIn(timeZone, (day - 1) * DAY_MS).offsetMin) return;
  const series = entries.filter(
    (one) => one.isLocalTime && one.glucoseMgdl !== null && one.reading !== 'scan',
  );
  const stepsBack = series.filter((one, index) => index > 0 && one.atMs < series[index - 1]!.atMs).length;
  if (stepsBack * 2 > series.length) series.reverse();

  let last = { wallMs: -Infinity, isLater: false };
  let isSecondRun = false;
  for (const entry of series) {
    const wallMs = wallMsOf(entry);
    const atMs = wallMs - offsetMin * MINUTE_MS;
    const isRepeated = entry.offsetMin > offsetMin && momentIn(timeZone, atMs).offsetMin === offsetMin;
    const isTie = Math.abs(wallMs - last.wallMs) < SAME_WALL_TIME_MS;
    if (!isRepeated) isSecondRun = false;
    else if (!isTie && wallMs < last.wallMs) isSecondRun = !isSecondRun;
    last = isRepeated
      ? { wallMs, isLater: isTie ? !last.isLater : isSecondRun }
      : { wallMs: -Infinity, isLater: false };
    if (last.isLater) Object.assign(entry, { atMs, offsetMin });
  }
}

/** People scan most when low or high, so scans would skew the figures. They only fill the sensor's gaps. */
function withoutNearScans(entries: FileEntry[], file: FileDays, day: Day): FileEntry[] {
  const scans = entries.filter(({ reading }) => reading === 'scan');
  if (scans.length === 0) return entries;
  const daysNear = new Set(
    scans.flatMap((scan) =>
      [-SCAN_NEAR_MS, SCAN_NEAR_MS].map((ms) => Math.floor((wallMsOf(scan) + ms) / DAY_MS)),
    ),
  );
  daysNear.delete(day);
  const recorded = entries
    .concat(...Array.from(daysNear, (other) => rowsOn(file, other)))
    .filter(({ reading }) => reading === 'sensor');
  const times = Float64Array.from(recorded, wallMsOf).sort();
  const isNear = (wallMs: number): boolean =>
    (times[bisectLeft(times, wallMs - SCAN_NEAR_MS)] ?? Infinity) <= wallMs + SCAN_NEAR_MS;
  return entries.filter((entry) => entry.reading !== 'scan' || !isNear(wallMsOf(entry)));
}

/** Adds `part` to `entry`, unless both have the same kind of value. */
function merge(entry: FileEntry, part: FileEntry): boolean {
  const fields = ['glucoseMgdl', 'carbsGrams', 'insulinUnits'] as const;
  const note = joinNotes([entry.note, part.note]);
  if (fields.some((field) => entry[field] !== null && part[field] !== null)) return false;
  if (characterCount(note) > NOTE_MAX) return false;
  for (const field of fields) entry[field] ??= part[field];
  entry.context ??= part.context;
  entry.medicationId ??= part.medicationId;
  entry.note = note;
  return true;
}

/** A meter reading, carbs, a dose and a note of one minute are one entry. A meal goes with its rapid dose. */
function mergeMinutes(parts: FileEntry[]): FileEntry[] {
  // A dose's id is still its label's key, which starts with the kind.
  const rank = (part: FileEntry): number => Number(part.medicationId?.startsWith('basal') ?? false);
  parts.sort((one, other) => startOfMinute(one.atMs) - startOfMinute(other.atMs) || rank(one) - rank(other));
  const entries: FileEntry[] = [];
  let minuteStart = 0;
  for (const part of parts) {
    const first = entries[minuteStart];
    if (first && startOfMinute(first.atMs) !== startOfMinute(part.atMs)) minuteStart = entries.length;
    const tried = entries.slice(minuteStart, minuteStart + ENTRIES_TRIED);
    if (!tried.some((entry) => merge(entry, part))) entries.push(part);
  }
  return entries;
}

export interface TidyCounts {
  nearScans: number;
  repeatedReadings: number;
}

/** One day's entries as they would be stored. The caller may change them. */
export function entriesOn(file: FileDays, day: Day, counts: TidyCounts): FileEntry[] {
  const rows = rowsOn(file, day);
  if (file.isOwn) return rows;
  placeRepeatedHour(rows, day, file.timeZone);
  const kept = withoutNearScans(rows, file, day);
  counts.nearScans += rows.length - kept.length;

  const seen = new Set<number>();
  const [sensor, logged]: [FileEntry[], FileEntry[]] = [[], []];
  for (const entry of kept) {
    const isMeter = entry.reading === 'meter';
    if (entry.glucoseMgdl !== null) {
      // A logbook's checks can share one time, so the context tells two equal readings apart.
      const kind = isMeter ? CONTEXTS.indexOf(entry.context!) + 2 : 0;
      const key = ((entry.atMs - day * DAY_MS) * LEVELS + entry.glucoseMgdl) * 8 + kind;
      if (seen.has(key)) {
        counts.repeatedReadings++;
        entry.glucoseMgdl = entry.context = null;
        if (isEmpty(entry)) continue;
      }
      seen.add(key);
    }
    (isMeter ? logged : sensor).push(entry);
  }
  return sensor.concat(mergeMinutes(logged));
}
