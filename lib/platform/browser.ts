import { openBrowserAsync } from 'expo-web-browser';

/** Rejects on a phone that has no browser. */
export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}
