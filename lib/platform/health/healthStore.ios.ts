import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import type { HealthSample, SampleKind } from '../../domain/health';
import type { HealthStore } from './healthStore.types';

const TYPES = {
  glucose: 'HKQuantityTypeIdentifierBloodGlucose',
  carbs: 'HKQuantityTypeIdentifierDietaryCarbohydrates',
  insulin: 'HKQuantityTypeIdentifierInsulinDelivery',
} as const satisfies Record<SampleKind, HealthKit.QuantityTypeIdentifierWriteable>;

const PAGE_SIZE = 1000;
/** HKErrorNoData, as its description crosses the bridge. */
const NOTHING_MATCHED = /Code=11\b|No data available/;

/** Loading the library sets up a dozen native objects, which the first screen should not wait for. */
function healthKit(): typeof HealthKit {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@kingstinct/react-native-healthkit');
}

function save({ entryId, kind, value, atMs, context, insulinKind }: HealthSample): Promise<unknown> {
  const { saveQuantitySample, BloodGlucoseMealTime, InsulinDeliveryReason } = healthKit();
  const at = new Date(atMs);
  const metadata = { HKExternalUUID: entryId, HKWasUserEntered: true };
  if (kind === 'carbs') return saveQuantitySample(TYPES.carbs, 'g', value, at, at, metadata);
  if (kind === 'insulin') {
    // HealthKit ends the app if insulin comes without a reason.
    const reason = insulinKind === 'basal' ? InsulinDeliveryReason.basal : InsulinDeliveryReason.bolus;
    return saveQuantitySample(TYPES.insulin, 'IU', value, at, at, {
      ...metadata,
      HKInsulinDeliveryReason: reason,
    });
  }
  return saveQuantitySample(TYPES.glucose, 'mg/dL', value, at, at, {
    ...metadata,
    ...(context === 'beforeMeal' && { HKBloodGlucoseMealTime: BloodGlucoseMealTime.preprandial }),
    ...(context === 'afterMeal' && { HKBloodGlucoseMealTime: BloodGlucoseMealTime.postprandial }),
  });
}

/** By the entry's id and not the sample's, which is lost if the app closes straight after a save. */
async function remove(entryId: string, kind: SampleKind): Promise<void> {
  const metadata = { withMetadataKey: 'HKExternalUUID', value: entryId };
  try {
    await healthKit().deleteObjects(TYPES[kind], { metadata });
  } catch (error) {
    if (!NOTHING_MATCHED.test(String(error))) throw error;
  }
}

export const healthStore: HealthStore = {
  name: 'appleHealth',
  availability: async () => (healthKit().isHealthDataAvailable() ? 'ready' : 'absent'),

  async requestAccess(access) {
    const types = access === 'write' ? { toShare: Object.values(TYPES) } : { toRead: [TYPES.glucose] };
    await healthKit().requestAuthorization(types);
  },

  async granted() {
    const { authorizationStatusFor, AuthorizationStatus } = healthKit();
    const writable = (Object.keys(TYPES) as SampleKind[]).filter(
      (kind) => authorizationStatusFor(TYPES[kind]) === AuthorizationStatus.sharingAuthorized,
    );
    return { mayRead: true, writable };
  },

  async put(sample) {
    await remove(sample.entryId, sample.kind);
    if (!(await save(sample))) throw new Error('HealthKit did not save the sample');
  },

  remove,

  async readGlucose(sinceMs, page) {
    const { queryQuantitySamplesWithAnchor, currentAppSource } = healthKit();
    const { samples, deletedSamples, newAnchor } = await queryQuantitySamplesWithAnchor(TYPES.glucose, {
      unit: 'mg/dL',
      limit: PAGE_SIZE,
      anchor: page ?? undefined,
      filter: { date: { startDate: new Date(sinceMs) } },
    });
    const ownBundle = currentAppSource().bundleIdentifier;
    const readings = samples
      .filter(({ sourceRevision }) => sourceRevision.source.bundleIdentifier !== ownBundle)
      .map(({ uuid, startDate, quantity }) => ({
        externalId: uuid,
        atMs: startDate.getTime(),
        offsetMin: null,
        mgdl: quantity,
      }));
    // Deletions fill a page too, so only an empty one is the end.
    return { readings, nextPage: samples.length + deletedSamples.length > 0 ? newAnchor : null };
  },

  // An app's own page in Settings does not list its health permissions.
  openSettings: async () => void (await openURL('x-apple-health://')),
};
