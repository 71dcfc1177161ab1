// The browser's SQLite keeps each database in a pooled file: its name in a header, then its bytes.
const HEADER_BYTES = 4096;
const BLANK_PAGE = '/blank-for-tests';

async function withDiaryFile(page, work) {
  await page.route(BLANK_PAGE, (route) => route.fulfill({ contentType: 'text/html', body: '<p></p>' }));
  await page.goto(BLANK_PAGE);
  const handle = await page.evaluateHandle(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of pool.values()) {
      if ((await (await file.getFile()).slice(0, 512).text()).includes('diary.db\0')) return file;
    }
    throw new Error('The app has not made its file yet');
  });
  return work(handle);
}

/** Leaves the app, which must have started once, and puts these bytes in place of its diary. */
export async function replaceDiaryFile(page, bytes) {
  const PIECE = 16 * 2 ** 20;
  await page.route('/diary-piece/*', (route) => {
    const start = Number(route.request().url().split('/').pop());
    return route.fulfill({ body: Buffer.from(bytes.subarray(start, start + PIECE)) });
  });
  await withDiaryFile(page, (handle) =>
    handle.evaluate(
      async (file, { header, size, piece }) => {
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
      { header: HEADER_BYTES, size: bytes.length, piece: PIECE },
    ),
  );
  await page.unrouteAll();
}

/** Leaves the app and resolves to the bytes of its diary. */
export async function readDiaryFile(page) {
  const base64 = await withDiaryFile(page, (handle) =>
    handle.evaluate(
      async (file, header) =>
        new Uint8Array(await (await file.getFile()).slice(header).arrayBuffer()).toBase64(),
      HEADER_BYTES,
    ),
  );
  await page.unrouteAll();
  return new Uint8Array(Buffer.from(base64, 'base64'));
}
