import { getDocumentAsync } from 'expo-document-picker';
import type { CsvFiles } from './csvFiles.types';

/** The download has begun long before this. */
const LINK_LIFE_MS = 60_000;

export const csvFiles: CsvFiles = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      size: file.size,
      read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    };
  },

  async create(name) {
    const parts: Blob[] = [];
    return {
      append: async (text) => void parts.push(new Blob([text])),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type: 'text/csv;charset=utf-8' }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
      },
    };
  },
};
