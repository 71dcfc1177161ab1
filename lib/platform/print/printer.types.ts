export interface Printer {
  /** Makes a PDF of this name and offers it. Resolves when the share sheet closes, sent or not. */
  share(html: string, fileName: string): Promise<void>;
  /** Opens the system's print dialog. Cancelling it is no failure. */
  print(html: string): Promise<void>;
}

export class WindowBlockedError extends Error {}
