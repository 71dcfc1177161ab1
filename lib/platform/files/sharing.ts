import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARED_FOLDER = 'Shared';
/** Where the app, the document picker and expo-print leave files. */
const CACHE_FOLDERS = [SHARED_FOLDER, 'DocumentPicker', 'Print'];

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** A free place in the cache, under the name that the receiver will see. Create a file or move one there. */
export function fileToShare(name: string): File {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

/** Resolves when the share sheet closes, whether or not anything was sent. */
export function shareFile(file: File, type: keyof typeof FILE_TYPES): Promise<void> {
  return shareAsync(file.uri, FILE_TYPES[type]);
}

/** Runs at the next start, because a receiver may go on reading a file after its share sheet has closed. */
export async function clearSharedFiles(): Promise<void> {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
