import { type Printer, WindowBlockedError } from './printer.types';

async function openForPrinting(url: string): Promise<void> {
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

/** A browser makes PDFs through its print dialog, so sharing and printing are the same here. */
export const printer: Printer = {
  render: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  share: openForPrinting,
  print: openForPrinting,
};
