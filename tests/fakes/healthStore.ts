const PAGE_SIZE = 1000;

/**
 * A health store in memory. `samples` holds what the diary wrote and `readings` what other apps did.
 * `allowed` is what the user answers when asked, and `fails(call, subject)` makes chosen calls reject.
 */
export function fakeHealthStore({ kinds = ['glucose', 'carbs', 'insulin'] } = {}) {
  const asked = new Set();
  const grants = () => ({
    mayRead: asked.has('read') && store.allowed.read,
    writable: asked.has('write') ? kinds.filter((kind) => store.allowed.write.includes(kind)) : [],
  });
  const placeOf = (entryId, kind) =>
    store.samples.findIndex((sample) => sample.entryId === entryId && sample.kind === kind);

  async function begin(call, subject, isAllowed) {
    store.calls.push(call);
    if (!isAllowed) throw new Error('Permission denied');
    if (await store.fails(call, subject)) throw new Error('The store is busy');
  }

  const store = {
    name: kinds.includes('insulin') ? 'appleHealth' : 'healthConnect',
    samples: [],
    readings: [],
    calls: [],
    allowed: { read: true, write: kinds },
    fails: () => false,

    sensorWrites(time, mgdl, offsetMin = null) {
      const atMs = typeof time === 'number' ? time : Date.parse(time);
      store.readings.push({ externalId: `reading-${store.readings.length}`, atMs, offsetMin, mgdl });
    },

    availability: async () => 'ready',
    requestAccess: async (access) => void asked.add(access),
    granted: async () => grants(),
    openSettings: async () => {},

    async put(sample) {
      await begin('put', sample, grants().writable.includes(sample.kind));
      if (sample.kind === 'insulin' && !sample.insulinKind) throw new Error('Insulin needs a reason');
      const place = placeOf(sample.entryId, sample.kind);
      store.samples[place < 0 ? store.samples.length : place] = sample;
    },
    async remove(entryId, kind) {
      await begin('remove', entryId, grants().writable.includes(kind));
      if (placeOf(entryId, kind) >= 0) store.samples.splice(placeOf(entryId, kind), 1);
    },
    async readGlucose(sinceMs, page) {
      await begin('read', page, grants().mayRead);
      const matching = store.readings.filter(({ atMs }) => atMs >= sinceMs);
      const end = Number(page) + PAGE_SIZE;
      return {
        readings: matching.slice(Number(page), end),
        nextPage: end < matching.length ? `${end}` : null,
      };
    },
  };
  return store;
}
