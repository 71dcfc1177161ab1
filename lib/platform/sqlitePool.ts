// In a browser, expo-sqlite keeps its databases in a fixed pool of files: a path in a header, then the bytes.
const POOL_SIZE = 6;
const HEADER_BYTES = 4096;

export async function browserFolder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

export async function namesIn(folder: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
}

/** expo-sqlite fills the pool only when it is empty, so a reload at that moment leaves no room for a journal. */
export async function completePool(): Promise<void> {
  const pool = await browserFolder('expo-sqlite');
  const names = await namesIn(pool);
  if (names.length === 0) return;
  for (let count = names.length; count < POOL_SIZE; count++) {
    await pool.getFileHandle(`spare-${count}`, { create: true });
  }
}

export async function pooledFile(name: string): Promise<Blob> {
  const pool = await browserFolder('expo-sqlite');
  for (const pooledName of await namesIn(pool)) {
    const file = await (await pool.getFileHandle(pooledName)).getFile();
    if ((await file.slice(0, HEADER_BYTES).text()).startsWith(`/${name}\0`)) return file.slice(HEADER_BYTES);
  }
  throw new Error('No such database');
}
