import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** @returns {string | undefined} the system's Chromium, or undefined to let Playwright use its own */
export function systemChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  // The shell is the same engine without a browser's own windows, which take most of a short test's time.
  const onPath = ['chromium-headless-shell', 'chromium'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
}

export const launchOptions = {
  executablePath: systemChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
