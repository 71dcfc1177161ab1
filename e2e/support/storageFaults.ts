/** Call before opening the app. Lets a test slow down or fail the statements that go to SQLite's worker. */
export async function controlStorage(page) {
  await page.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    const prepared = new Map();
    Worker.prototype.postMessage = function (message) {
      const { nativeStatementId, source } = message.data ?? {};
      if (message.type === 'prepare') prepared.set(nativeStatementId, source);
      const statement = { run: prepared.get(nativeStatementId), exec: source }[message.type];
      const fault = window.storageFault;
      if (!fault || !statement || !new RegExp(fault.statement).test(statement))
        return send.call(this, message);
      const refusal = new MessageEvent('message', { data: { id: message.id, error: fault.error } });
      setTimeout(() => (fault.error ? this.dispatchEvent(refusal) : send.call(this, message)), fault.delayMs);
    };
    // SQLite's own limit on the file's size, which it reports as a full disk.
    window.limitFileSize = () => {
      const watching = Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message) {
        if (message.type === 'exec')
          message.data.source = `PRAGMA max_page_count = 1; ${message.data.source}`;
        return watching.call(this, message);
      };
    };
  });
  const set = (fault) => page.evaluate((value) => (window.storageFault = value), fault);
  return {
    fail: (statement, error = 'database or disk is full') => set({ statement: statement.source, error }),
    delay: (statement, delayMs) => set({ statement: statement.source, delayMs }),
    fillDisk: () => page.evaluate('limitFileSize()'),
    mend: () => set(null),
  };
}
