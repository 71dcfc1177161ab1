import Constants from 'expo-constants';
import * as HealthConnect from 'react-native-health-connect';
import type { Context } from '../../domain/entry';
import type { HealthAccess, HealthSample, SampleKind } from '../../domain/health';
import type { HealthStore } from './healthStore.types';

const { MealType, RecordingMethod, RelationToMeal, SdkAvailabilityStatus, SpecimenSource } = HealthConnect;

/** Health Connect has no record for insulin. */
const WRITABLE: SampleKind[] = ['glucose', 'carbs'];

function recordType(kind: SampleKind): 'BloodGlucose' | 'Nutrition' {
  if (!WRITABLE.includes(kind)) throw new Error(`Health Connect has no record for ${kind}`);
  return kind === 'glucose' ? 'BloodGlucose' : 'Nutrition';
}

const PERMISSIONS: Record<HealthAccess, HealthConnect.Permission[]> = {
  read: [{ accessType: 'read', recordType: 'BloodGlucose' }],
  write: WRITABLE.map((kind) => ({ accessType: 'write', recordType: recordType(kind) })),
};

const RELATIONS: Record<Context, number> = {
  fasting: RelationToMeal.FASTING,
  beforeMeal: RelationToMeal.BEFORE_MEAL,
  afterMeal: RelationToMeal.AFTER_MEAL,
  bedtime: RelationToMeal.GENERAL,
  night: RelationToMeal.GENERAL,
  other: RelationToMeal.GENERAL,
};

const isoTime = (atMs: number): string => new Date(atMs).toISOString();

function recordOf(sample: HealthSample): HealthConnect.HealthConnectRecord {
  const { entryId, kind, value, atMs, context, updatedAt } = sample;
  const shared = {
    mealType: MealType.UNKNOWN,
    // A record with the same client id and a higher version takes the old one's place.
    metadata: {
      clientRecordId: entryId,
      clientRecordVersion: updatedAt,
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    },
  };
  if (recordType(kind) === 'Nutrition') {
    return {
      ...shared,
      recordType: 'Nutrition',
      startTime: isoTime(atMs),
      // A meal must end after it starts.
      endTime: isoTime(atMs + 1000),
      totalCarbohydrate: { value, unit: 'grams' },
    };
  }
  return {
    ...shared,
    recordType: 'BloodGlucose',
    time: isoTime(atMs),
    level: { value, unit: 'milligramsPerDeciliter' },
    specimenSource: SpecimenSource.UNKNOWN,
    relationToMeal: context ? RELATIONS[context] : RelationToMeal.UNKNOWN,
  };
}

let isInitialized = false;

async function connected(): Promise<typeof HealthConnect> {
  isInitialized ||= await HealthConnect.initialize();
  return HealthConnect;
}

/** How Android 13 and older refuse to delete a record that is not there. A broken connection looks the same. */
function mayMeanGone({ code, message }: Error & { code?: string }): boolean {
  return code === 'UNDERLYING_ERROR' && !/quota/i.test(message);
}

/** The user may have deleted the record in Health Connect already, and then no retry would ever succeed. */
async function remove(entryId: string, kind: SampleKind): Promise<void> {
  const library = await connected();
  const request = (): Promise<void> => library.deleteRecordsByUuids(recordType(kind), [], [entryId]);
  await request().catch(async () => {
    // Rejects while the connection is broken.
    await library.getGrantedPermissions();
    await request().catch((error) => {
      if (!mayMeanGone(error)) throw error;
    });
  });
}

export const healthStore: HealthStore = {
  name: 'healthConnect',

  async availability() {
    const status = await HealthConnect.getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'ready';
    return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'absent' : 'needsInstall';
  },

  async requestAccess(access) {
    await (await connected()).requestPermission(PERMISSIONS[access]);
  },

  async granted() {
    const permissions = await (await connected()).getGrantedPermissions();
    const has = (access: HealthAccess, kind: SampleKind): boolean =>
      permissions.some((given) => given.accessType === access && given.recordType === recordType(kind));
    return { mayRead: has('read', 'glucose'), writable: WRITABLE.filter((kind) => has('write', kind)) };
  },

  async put(sample) {
    await (await connected()).insertRecords([recordOf(sample)]);
  },

  remove,

  async readGlucose(sinceMs, page) {
    const library = await connected();
    const { records, pageToken } = await library.readRecords('BloodGlucose', {
      timeRangeFilter: { operator: 'after', startTime: isoTime(sinceMs) },
      ...(page && { pageToken: page }),
    });
    const ownPackage = Constants.expoConfig?.android?.package;
    const readings = records.flatMap(({ metadata, time, zoneOffset, level }) => {
      if (!metadata?.id || metadata.dataOrigin === ownPackage) return [];
      const offsetMin = zoneOffset ? Math.round(zoneOffset.totalSeconds / 60) : null;
      return {
        externalId: metadata.id,
        atMs: Date.parse(time),
        offsetMin,
        mgdl: level.inMilligramsPerDeciliter,
      };
    });
    return { readings, nextPage: pageToken || null };
  },

  openSettings: async () => HealthConnect.openHealthConnectSettings(),
};
