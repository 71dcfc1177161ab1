import { openMemorySqlite } from '@/scripts/memorySqlite';

// The browser's SQLite keeps each database in a pooled file: its name in a header, then its bytes.
const HEADER_BYTES = 4096;
const BLANK_PAGE = '/blank-for-tests';
const PIECE_BYTES = 16 * 2 ** 20;

/** The headers that the app wrote in this process's first test, so that later tests need not start it twice. */
let poolHeaders;

/** Runs in the page. */
async function findPooled(name) {
  const root = await navigator.storage.getDirectory();
  for await (const file of (await root.getDirectoryHandle('expo-sqlite', { create: true })).values()) {
    if ((await (await file.getFile()).slice(0, 512).text()).includes(`${name}\0`)) return file;
  }
}

/** Runs in the page. */
async function readHeaders(length) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = await Array.fromAsync(pool.values(), (file) => file.getFile());
  return Promise.all(
    files.map(async (file) => new Uint8Array(await file.slice(0, length).arrayBuffer()).toBase64()),
  );
}

/** Runs in the page. */
async function writeHeaders(headers) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for (const [index, header] of headers.entries()) {
    const writer = await (await pool.getFileHandle(`file-${index}`, { create: true })).createWritable();
    await writer.write(Uint8Array.fromBase64(header));
    await writer.close();
  }
}

async function diaryBytesOf(page) {
  const base64 = await page.evaluate(
    async ([file, start]) =>
      new Uint8Array(await (await file.getFile()).slice(start).arrayBuffer()).toBase64(),
    [await page.evaluateHandle(findPooled, 'diary.db'), HEADER_BYTES],
  );
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

async function leaveApp(page) {
  await page.route(BLANK_PAGE, (route) => route.fulfill({ contentType: 'text/html', body: '<p></p>' }));
  await page.goto(BLANK_PAGE);
}

/** Leaves the app, if it is open, and makes these bytes its diary. */
export async function replaceDiaryFile(page, bytes) {
  if (!poolHeaders && page.url() === 'about:blank') {
    await page.goto('/');
    await page.getByRole('heading').first().waitFor();
  }
  await leaveApp(page);
  poolHeaders ??= await page.evaluate(readHeaders, HEADER_BYTES);
  if (!(await page.evaluate(findPooled, 'diary.db'))) await page.evaluate(writeHeaders, poolHeaders);
  await page.route('/diary-piece/*', (route) => {
    const start = Number(route.request().url().split('/').pop());
    return route.fulfill({ body: Buffer.from(bytes.subarray(start, start + PIECE_BYTES)) });
  });
  await page.evaluate(
    async ([file, header, size, piece]) => {
      const head = await (await file.getFile()).slice(0, header).arrayBuffer();
      // The app's worker lets go of the file a moment after its page has gone.
      let writer;
      while (!(writer = await file.createWritable().catch(() => null)));
      await writer.write(head);
      for (let start = 0; start < size; start += piece) {
        await writer.write(await (await fetch(`/diary-piece/${start}`)).arrayBuffer());
      }
      await writer.close();
    },
    [await page.evaluateHandle(findPooled, 'diary.db'), HEADER_BYTES, bytes.length, PIECE_BYTES],
  );
  await page.unrouteAll();
}

/** Leaves the app and resolves to the bytes of its diary. */
export async function readDiaryFile(page) {
  await leaveApp(page);
  const bytes = await diaryBytesOf(page);
  await page.unrouteAll();
  return bytes;
}

/** What a query finds in the file of the running app, for `expect.poll`. Null while a write is under way. */
export async function storedRows(page, query) {
  try {
    const bytes = await diaryBytesOf(page);
    if (await page.evaluate(findPooled, 'diary.db-journal')) return null;
    return await (await openMemorySqlite(bytes)).all(query);
  } catch {
    return null;
  }
}
