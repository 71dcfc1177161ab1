import type { Paper } from '../../domain/report/options';

export interface Printer {
  /** Resolves to the address of a file that can be shared or printed. */
  render(html: string, paper: Paper): Promise<string>;
  /** Offers the file under this name. Resolves when the share sheet closes, sent or not. */
  share(uri: string, fileName: string): Promise<void>;
  /** Opens the system's print dialog. Cancelling it is no failure. */
  print(uri: string): Promise<void>;
}

export class WindowBlockedError extends Error {}
