import { getDocumentAsync } from 'expo-document-picker';
import { bytesOfBlob, download } from './blobs';
import type { CsvFiles } from './csvFiles.types';

export const csvFiles: CsvFiles = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? bytesOfBlob(file) : null;
  },

  async create(name) {
    const parts: Blob[] = [];
    return {
      append: async (text) => void parts.push(new Blob([text])),
      share: async () => download(name, new Blob(parts, { type: 'text/csv;charset=utf-8' })),
    };
  },
};
