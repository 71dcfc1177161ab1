import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { PAPERS } from '../../domain/report/options';
import { fileToShare, shareFile } from '../files/sharing';
import type { Printer } from './printer.types';

export const printer: Printer = {
  // No `margins`: the pages carry their own. Without `textZoom`, Android's text size would enlarge them.
  render: async (html, paper) => (await printToFileAsync({ html, ...PAPERS[paper], textZoom: 100 })).uri,
  async share(uri, fileName) {
    const named = fileToShare(fileName);
    await new File(uri).move(named);
    await shareFile(named, 'pdf');
  },
  async print(uri) {
    await printAsync({ uri }).catch((error: { code?: string }) => {
      // How iOS reports a cancelled dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
