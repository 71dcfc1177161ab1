import { SENSOR_DAY_READINGS } from '../entry';
import { dayRuns, type ReadingSeries, type Run, type SourcedSeries } from '../readings';
import { type Day, MINUTE_MS } from '../time';

/** The longest wait between a sensor's readings that is no gap. A 15-minute sensor often takes 16 to 18. */
export const SENSOR_GAP_MS = 20 * MINUTE_MS;

/** `meter` stands for every reading that is not a sensor's. */
export const READING_SOURCES = ['sensor', 'meter'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

/** `sensorPart` is a day on which a sensor started or stopped, or today in its first hours. */
export type DayKind = ReadingSource | 'sensorPart';

/** As stored. `isImported` is 1 for an imported reading with nothing else to it, 2 if it has only a note, else 0. */
export type StoredSeries = Omit<SourcedSeries, 'isSensor' | 'weight'> & { isImported: number[] };

function eachHasNeighbour({ atMs }: ReadingSeries, { start, end }: Run): boolean {
  const isClose = (index: number): boolean => atMs[index]! - atMs[index - 1]! <= SENSOR_GAP_MS;
  for (let index = start; index < end; index++) {
    if (!isClose(index) && !isClose(index + 1)) return false;
  }
  return true;
}

function dayKind(series: StoredSeries, runs: Run[]): DayKind {
  let bare = 0;
  for (const { start, end } of runs) {
    for (let index = start; index < end; index++) {
      if (series.isImported[index] === 1 && ++bare > SENSOR_DAY_READINGS) return 'sensor';
    }
  }
  return bare > 0 && runs.every((run) => eachHasNeighbour(series, run)) ? 'sensorPart' : 'meter';
}

/** Marks the readings that run on from a sensor day over midnight, into a meter day, as the sensor's. */
function followSensor(
  { atMs, isImported }: StoredSeries,
  isSensor: number[],
  from: number,
  step: 1 | -1,
): void {
  const follows = (index: number): boolean => Math.abs(atMs[index]! - atMs[index - step]!) <= SENSOR_GAP_MS;
  for (let index = from + step; !isSensor[index] && follows(index); index += step) {
    isSensor[index] = isImported[index] ? 1 : 0;
  }
}

/** Tells a sensor's readings from the others. The series must hold whole days. */
export function findSensorReadings(stored: StoredSeries): {
  series: SourcedSeries;
  runs: Map<Day, Run[]>;
  dayKinds: Map<Day, DayKind>;
} {
  const { isImported, ...columns } = stored;
  const isSensor = isImported.slice();
  // A sensor's reading is still the sensor's once a note has been added to it.
  for (let index = isSensor.indexOf(2); index >= 0; index = isSensor.indexOf(2, index)) isSensor[index] = 1;
  const runs = dayRuns(stored);
  const dayKinds = new Map(Array.from(runs, ([day, own]) => [day, dayKind(stored, own)]));
  const runsOf = (kind: DayKind): Run[] =>
    [...runs].flatMap(([day, own]) => (dayKinds.get(day) === kind ? own : []));
  for (const { start, end } of runsOf('meter')) isSensor.fill(0, start, end);
  for (const { start, end } of runsOf('sensor')) {
    followSensor(stored, isSensor, start, -1);
    followSensor(stored, isSensor, end - 1, 1);
  }
  return { series: { ...columns, isSensor }, runs, dayKinds };
}

export interface SourceMix {
  /** The kind with more days. */
  main: ReadingSource;
  /** Pooled, a few sensor days would outweigh months of finger sticks, so each kind has its own figures. */
  isSplit: boolean;
}

/** `kinds` has one item for each of a period's days with readings. */
export function sourceMix(kinds: DayKind[]): SourceMix {
  const meterDays = kinds.filter((kind) => kind === 'meter').length;
  return {
    main: meterDays * 2 > kinds.length ? 'meter' : 'sensor',
    isSplit: kinds.includes('sensor') && meterDays * 5 >= kinds.length,
  };
}
