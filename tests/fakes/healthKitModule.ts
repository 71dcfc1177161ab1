import schema from '../../node_modules/@kingstinct/react-native-healthkit/src/generated/healthkit-schema.json';

const OWN_BUNDLE = 'app.glucosediary';

/**
 * HealthKit's native side, beneath the library's own JavaScript. It checks each call against the schema
 * that the library ships, and throws where a phone would reject or crash.
 */
export function fakeHealthKitModule() {
  let lastId = 0;
  const deletions = [];
  const asked = { toShare: [], toRead: [] };

  function checkUnit(type, unit) {
    const known = schema.quantityIdentifiers.find(({ name }) => name === type);
    if (!known?.writeable || known.canonicalUnit !== unit) throw new Error(`${unit} does not fit ${type}`);
  }
  function checkMayShare(type) {
    if (kit.authorizationStatusFor(type) !== 2) throw new Error('Not authorized');
  }
  function add(type, quantity, startDate, metadata, bundleIdentifier) {
    const sourceRevision = { source: { bundleIdentifier } };
    kit.samples.push({
      uuid: `uuid-${++lastId}`,
      place: lastId,
      type,
      quantity,
      startDate,
      metadata,
      sourceRevision,
    });
    return kit.samples.at(-1);
  }

  function remove(gone) {
    kit.samples = kit.samples.filter((sample) => !gone.includes(sample));
    for (const { uuid, type } of gone) deletions.push({ uuid, type, place: ++lastId });
  }

  const kit = {
    samples: [],
    /** As the user or another app would. */
    remove,
    isRefusing: false,
    sensorWrites: (atMs, mgdl) =>
      add('HKQuantityTypeIdentifierBloodGlucose', mgdl, new Date(atMs), {}, 'sensor.app'),

    isHealthDataAvailable: () => true,
    currentAppSource: () => ({ bundleIdentifier: OWN_BUNDLE }),
    async requestAuthorization({ toShare = [], toRead = [] }) {
      asked.toShare.push(...toShare);
      asked.toRead.push(...toRead);
      return true;
    },
    authorizationStatusFor: (type) => (!asked.toShare.includes(type) ? 0 : kit.isRefusing ? 1 : 2),

    async saveQuantitySample(type, unit, value, start, end, metadata) {
      checkUnit(type, unit);
      checkMayShare(type);
      if (!(start instanceof Date && end >= start)) throw new Error('Bad dates');
      for (const key of Object.keys(metadata)) {
        if (!schema.metadataKeys.some(({ rawKey }) => rawKey === key)) throw new Error(`Unknown key ${key}`);
      }
      if (type.endsWith('InsulinDelivery') && ![1, 2].includes(metadata.HKInsulinDeliveryReason)) {
        throw new Error('Insulin needs a delivery reason');
      }
      return add(type, value, start, metadata, OWN_BUNDLE);
    },
    async deleteObjects(type, { metadata: { withMetadataKey, value } }) {
      checkMayShare(type);
      const gone = kit.samples.filter(
        (sample) => sample.type === type && sample.metadata[withMetadataKey] === value,
      );
      if (gone.length === 0) throw new Error('Error Domain=com.apple.healthkit Code=11');
      remove(gone);
      return gone.length;
    },
    async queryQuantitySamplesWithAnchor(type, { unit, limit, anchor = '0', filter }) {
      checkUnit(type, unit);
      if (!asked.toRead.includes(type)) throw new Error('Authorization not determined');
      // A deletion has no date for the filter to read, and counts towards the limit as a sample does.
      const page = [
        ...kit.samples.filter(({ startDate }) => startDate >= filter.date.startDate),
        ...deletions,
      ]
        .filter((change) => change.type === type && change.place > +anchor)
        .sort((one, other) => one.place - other.place)
        .slice(0, limit || undefined);
      return {
        samples: page.filter(({ startDate }) => startDate),
        deletedSamples: page.filter(({ startDate }) => !startDate).map(({ uuid }) => ({ uuid })),
        newAnchor: `${page.at(-1)?.place ?? anchor}`,
      };
    },
  };
  return kit;
}
