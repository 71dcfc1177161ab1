import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { CsvFiles } from './csvFiles.types';
import { fileToShare, shareFile } from './sharing';

export const csvFiles: CsvFiles = {
  async pick() {
    // Android gives CSV files all sorts of types, so the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      async read(start, length) {
        // Reads are synchronous, so this is the screen's chance to draw between two of them.
        await new Promise((resolve) => setTimeout(resolve));
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = start;
          return handle.readBytes(Math.min(length, file.size - start));
        } finally {
          handle.close();
        }
      },
    };
  },

  async create(name) {
    const file = fileToShare(name);
    file.create();
    return {
      append: async (text) => file.write(text, { append: true }),
      share: () => shareFile(file, 'csv'),
    };
  },
};
