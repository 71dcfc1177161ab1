import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { appendBytes, bytesOf } from './bytes';
import type { CsvFiles } from './csvFiles.types';
import { fileToShare, shareFile } from './sharing';

export const csvFiles: CsvFiles = {
  async pick() {
    // Android gives CSV files all sorts of types, so the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? bytesOf(new File(assets[0].uri)) : null;
  },

  async create(name) {
    const file = fileToShare(name);
    file.create();
    return {
      append: async (text) => appendBytes(file, new TextEncoder().encode(text)),
      share: () => shareFile(file, 'csv'),
    };
  },
};
