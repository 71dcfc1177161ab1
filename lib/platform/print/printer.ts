import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fileToShare, shareFile } from '../files/sharing';
import type { Printer } from './printer.types';

const MARGIN = 34;
/** A4, in points. iOS takes its margins from here, and Android from the report's own `@page` rule. */
const PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

async function printToPdf(html: string): Promise<string> {
  // Android would otherwise enlarge the text with the phone's text size, and spill page one.
  return (await printToFileAsync({ html, ...PAGE, textZoom: 100 })).uri;
}

export const printer: Printer = {
  async share(html, fileName) {
    const pdf = new File(await printToPdf(html));
    const named = fileToShare(fileName);
    await pdf.move(named);
    await shareFile(named, 'pdf');
  },
  async print(html) {
    await printAsync({ uri: await printToPdf(html) }).catch((error: { code?: string }) => {
      // How iOS reports a cancelled dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
