/** A browser downloads and prints without leaving files in a cache. */
export async function clearSharedFiles(): Promise<void> {}
