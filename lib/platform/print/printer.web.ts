import { type Printer, WindowBlockedError } from './printer.types';

/** A browser makes PDFs through its print dialog, so sharing and printing are the same here. */
async function openForPrinting(html: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  const tab = window.open(url);
  if (!tab) {
    URL.revokeObjectURL(url);
    throw new WindowBlockedError();
  }
  tab.addEventListener('load', () => {
    URL.revokeObjectURL(url);
    tab.print();
  });
}

export const printer: Printer = { share: openForPrinting, print: openForPrinting };
