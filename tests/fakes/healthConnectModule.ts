const OWN_PACKAGE = 'app.glucosediary';
const PAGE_SIZE = 1000;

/** Android's RemoteException, as the library passes it on. */
export const remoteError = (message) => Object.assign(new Error(message), { code: 'UNDERLYING_ERROR' });

/** Health Connect's native side, beneath the library's own JavaScript. It rejects what a phone would. */
export function fakeHealthConnectModule() {
  let lastId = 0;
  let isInitialized = false;
  const asked = [];

  function granted() {
    if (!isInitialized) throw new Error('CLIENT_NOT_INITIALIZED');
    return store.isRefusing ? [] : asked;
  }
  function checkMay(access, type) {
    if (!granted().some(({ accessType, recordType }) => accessType === access && recordType === type)) {
      throw new Error('PERMISSION_ERROR');
    }
  }
  function instant(text) {
    if (new Date(text).toISOString() !== text) throw new Error(`Not an instant: ${text}`);
    return Date.parse(text);
  }
  function add(record, dataOrigin) {
    store.records.push({ ...record, metadata: { ...record.metadata, id: `id-${++lastId}`, dataOrigin } });
  }
  const ownRecord = (type, clientId) =>
    store.records.find(
      ({ recordType, metadata }) => recordType === type && metadata.clientRecordId === clientId,
    );
  const drop = (record) => (store.records = store.records.filter((other) => other !== record));

  const store = {
    records: [],
    status: 3,
    isRefusing: false,
    sensorWrites(atMs, value, zoneOffset = null) {
      add(
        { recordType: 'BloodGlucose', time: new Date(atMs).toISOString(), level: { value }, zoneOffset },
        'sensor.app',
      );
    },

    getSdkStatus: async () => store.status,
    initialize: async () => (isInitialized = true),
    getGrantedPermissions: async () => granted(),
    async requestPermission(permissions) {
      asked.push(...permissions);
      return granted();
    },

    async insertRecords(records) {
      for (const record of records) {
        const { recordType, metadata } = record;
        checkMay('write', recordType);
        if (recordType === 'BloodGlucose') instant(record.time);
        else if (instant(record.endTime) <= instant(record.startTime))
          throw new Error('Must end after it starts');
        const old = ownRecord(recordType, metadata.clientRecordId);
        if (old?.metadata.clientRecordVersion >= metadata.clientRecordVersion) continue;
        drop(old);
        add(record, OWN_PACKAGE);
      }
    },
    async deleteRecordsByUuids(type, _ids, clientIds) {
      checkMay('write', type);
      for (const clientId of clientIds) {
        if (!ownRecord(type, clientId)) throw remoteError('No such record');
        drop(ownRecord(type, clientId));
      }
    },
    async readRecords(type, { timeRangeFilter, pageToken = '0' }) {
      checkMay('read', type);
      const sinceMs = instant(timeRangeFilter.startTime);
      const matching = store.records.filter(
        ({ recordType, time }) => recordType === type && instant(time) >= sinceMs,
      );
      const end = Number(pageToken) + PAGE_SIZE;
      const records = matching
        .slice(Number(pageToken), end)
        .map((record) => ({ ...record, level: { inMilligramsPerDeciliter: record.level.value } }));
      return { records, pageToken: end < matching.length ? `${end}` : '' };
    },
  };
  return store;
}
