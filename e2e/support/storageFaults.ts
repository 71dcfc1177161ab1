/** Call before opening the app. Lets a test slow down or fail the statements that go to SQLite's worker. */
export async function controlStorage(page) {
  await page.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      const fault = window.storageFault;
      if (!fault || !new RegExp(fault.statement).test(message.data?.source ?? ''))
        return send.call(this, message);
      const refusal = new MessageEvent('message', { data: { id: message.id, error: fault.error } });
      setTimeout(() => (fault.error ? this.dispatchEvent(refusal) : send.call(this, message)), fault.delayMs);
    };
  });
  const set = (fault) => page.evaluate((value) => (window.storageFault = value), fault);
  return {
    fail: (statement, error = 'database or disk is full') => set({ statement: statement.source, error }),
    delay: (statement, delayMs) => set({ statement: statement.source, delayMs }),
    mend: () => set(null),
  };
}
