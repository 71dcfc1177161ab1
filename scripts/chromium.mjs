import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** @returns {string | undefined} the system's Chromium, or undefined to let Playwright use its own */
export function systemChromium() {
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
  return process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
}

export const launchOptions = {
  executablePath: systemChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
