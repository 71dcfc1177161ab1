/** JSON that keeps what plain JSON would drop. Engines may differ in a logarithm's last digits. */
function exactly(_, value) {
  if (typeof value === 'number') return Number.isInteger(value) ? value : value.toPrecision(12);
  if (value === undefined || typeof value === 'function') return `(${typeof value})`;
  if (value instanceof Map || value instanceof Set || ArrayBuffer.isView(value)) return Array.from(value);
  return value instanceof Error ? { ...value, message: value.message } : value;
}

/** Runs a file's scenarios in turn. Resolves to each one's result as text, or to how it failed. */
export async function resultsOf(scenarios) {
  const results = {};
  for (const [name, scenario] of Object.entries(scenarios)) {
    try {
      results[name] = { text: JSON.stringify(await scenario(), exactly, 1) };
    } catch (error) {
      results[name] = {
        failure: String(error?.stack ?? error)
          .split('\n', 8)
          .join('\n'),
      };
    }
  }
  return results;
}
